import axios, { type AxiosAdapter } from "axios";
import { getDabbaAPI } from "./generated/dabba-api";

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = ReturnType<typeof getDabbaAPI>;

/** Creates the server's client. `adapter` replaces axios's default transport. */
export function createApiClient(baseUrl: string, adapter?: AxiosAdapter): ApiClient {
  return getDabbaAPI(
    axios.create({
      baseURL: baseUrl,
      adapter,
      timeout: REQUEST_TIMEOUT_MS,
      // Reject a body that is not JSON, so that a proxy's HTML page is never read as a response.
      responseType: "json",
      transitional: { silentJSONParsing: false },
    }),
  );
}
