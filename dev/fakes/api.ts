import type {
  CreateFeedbackRequest,
  CreateFeedbackResponse,
  RestoreEntitlementRequest,
  RestoreEntitlementResponse,
  VerifyEntitlementRequest,
  VerifyEntitlementResponse,
} from "@dabba/app/api/generated/dabba-api";
import type { Connectivity } from "@dabba/app/services/connectivity";
import type { AxiosResponse, InternalAxiosRequestConfig } from "axios";
import { match } from "ts-pattern";
import { createDevApi, createResponse, createResponseError, type DevApi } from "./dev-api";

interface FakeApi extends DevApi {
  /** The body of each accepted `POST /feedback`, including repeats. */
  receivedFeedback: CreateFeedbackRequest[];
  /** Verified purchases. The first has the restore code TEST-0000-0000-0001. */
  purchases: VerifyEntitlementResponse[];
}

/** The real API client over an in-memory server, for Jest. */
export function createFakeApi(connectivity: Connectivity): FakeApi {
  const receivedFeedback: CreateFeedbackRequest[] = [];
  const purchases: VerifyEntitlementResponse[] = [];

  function createFeedback(config: InternalAxiosRequestConfig) {
    const rowCount = receivedFeedback.push(JSON.parse(config.data));
    return createResponse<CreateFeedbackResponse>(config, 201, { id: `feedback-${rowCount}` });
  }

  function verifyEntitlement(config: InternalAxiosRequestConfig) {
    const { purchaseToken }: VerifyEntitlementRequest = JSON.parse(config.data);
    const [, state, purchaseId] =
      /^dev-(purchased|pending|refunded):(.+)$/.exec(purchaseToken) ?? [];
    if (!purchaseId) throw createResponseError(config, 422, "purchase_invalid");
    if (state === "pending") throw createResponseError(config, 409, "purchase_pending");

    let purchase = purchases.find((candidate) => candidate.purchaseId === purchaseId);
    if (!purchase) {
      const serialNumber = String(purchases.length + 1).padStart(4, "0");
      purchase = { purchaseId, isPro: true, restoreCode: `TEST-0000-0000-${serialNumber}` };
      purchases.push(purchase);
    }
    if (state === "refunded") purchase.isPro = false;
    return createResponse(config, 200, { ...purchase });
  }

  function restoreEntitlement(config: InternalAxiosRequestConfig) {
    const { code }: RestoreEntitlementRequest = JSON.parse(config.data);
    const purchase = purchases.find(({ restoreCode }) => restoreCode === code);
    if (!purchase) throw createResponseError(config, 404, "restore_code_not_found");
    const { isPro, purchaseId } = purchase;
    return createResponse<RestoreEntitlementResponse>(config, 200, { isPro, purchaseId });
  }

  const api = createDevApi("", connectivity, async (config) =>
    match(config)
      .returnType<AxiosResponse>()
      .with({ url: "/feedback" }, createFeedback)
      .with({ url: "/entitlement/verify" }, verifyEntitlement)
      .with({ url: "/entitlement/restore" }, restoreEntitlement)
      .otherwise(() => {
        throw createResponseError(config, 404, "route_not_found");
      }),
  );
  return Object.assign(api, { receivedFeedback, purchases });
}
