export const INSTALL_ID = "6f1c2a34-8d7e-4b59-9a10-3c5e7f9b1d2a";

export const VALID_BODIES = {
  "/feedback": { installId: INSTALL_ID, category: "bug", text: "The chart is empty." },
  "/entitlement/verify": {
    installId: INSTALL_ID,
    store: "google",
    purchaseToken: "dev-purchased:1",
  },
  "/entitlement/restore": { installId: INSTALL_ID, code: "0000-0000-0000-0000" },
};

/** Each POST method sends a valid body, with `fields` overriding its values. */
export function createApiClient(
  fetchPath: (path: string, init?: RequestInit) => Promise<Response>,
) {
  async function sendRequest(path: string, init?: RequestInit) {
    const response = await fetchPath(path, init);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  function postBody(path: string, body: RequestInit["body"], headers = {}) {
    return sendRequest(path, {
      method: "POST",
      headers: { "Content-Type": "application/json", ...headers },
      body,
      duplex: "half",
    });
  }

  function createPostMethod(path: keyof typeof VALID_BODIES) {
    return (fields = {}, headers = {}) =>
      postBody(path, JSON.stringify({ ...VALID_BODIES[path], ...fields }), headers);
  }

  return {
    sendRequest,
    postBody,
    getHealth: () => sendRequest("/health"),
    postFeedback: createPostMethod("/feedback"),
    postVerify: createPostMethod("/entitlement/verify"),
    postRestore: createPostMethod("/entitlement/restore"),
  };
}

/** The expected value of `toMatchObject` for an error response. */
export function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}
