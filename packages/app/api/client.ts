import axios, { type AxiosAdapter, isAxiosError } from "axios";
import { getDabbaAPI } from "./generated/dabba-api";

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = ReturnType<typeof getDabbaAPI>;

/** Creates the server's client. `adapter` replaces axios's default transport. */
export function createApiClient(baseUrl: string, adapter?: AxiosAdapter): ApiClient {
  return getDabbaAPI(axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter }));
}

/** Returns the HTTP status of a rejected request, or `undefined` if there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
