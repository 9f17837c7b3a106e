import { type ApiClient, createApiClient } from "@dabba/app/api/client";
import type { ErrorCode, ErrorResponse } from "@dabba/app/api/generated/dabba-api";
import type { Connectivity } from "@dabba/app/services/connectivity";
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { match } from "ts-pattern";

export interface DevApi extends ApiClient {
  /** "client-error" answers every request with 400, and "server-error" with 503. */
  outcome: "success" | "client-error" | "server-error";
}

export function createResponse<Body>(
  config: InternalAxiosRequestConfig,
  status: number,
  data: Body,
): AxiosResponse<Body> {
  return { config, status, data, statusText: "", headers: {} };
}

/** Builds the error with which axios rejects when the server answers with `status`. */
export function createResponseError(
  config: InternalAxiosRequestConfig,
  status: number,
  code: ErrorCode,
): AxiosError {
  const message = `Request failed with status code ${status}`;
  const response = createResponse<ErrorResponse>(config, status, { error: { code, message } });
  return new AxiosError(message, undefined, config, undefined, response);
}

/** The real API client, failing on demand: by `outcome`, and while `connectivity` is offline. */
export function createDevApi(
  baseUrl: string,
  connectivity: Connectivity,
  sendRequest = axios.getAdapter(axios.defaults.adapter),
): DevApi {
  const api: DevApi = {
    outcome: "success",
    ...createApiClient(baseUrl, async (config) => {
      if (!(await connectivity.isOnline())) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      return match(api.outcome)
        .with("success", () => sendRequest(config))
        .with("client-error", () => {
          throw createResponseError(config, 400, "invalid_request");
        })
        .with("server-error", () => {
          throw createResponseError(config, 503, "database_unavailable");
        })
        .exhaustive();
    }),
  };
  return api;
}
