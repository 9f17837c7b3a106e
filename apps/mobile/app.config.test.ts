import createAppConfig from "./app.config";

function setBuildEnvironment(env, execArgv = []) {
  jest.replaceProperty(process, "env", env);
  jest.replaceProperty(process, "execArgv", execArgv);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  { NODE_ENV: "production" },
  { EAS_BUILD: "true" },
  { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "" },
  { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "api.example.com:8443" },
])("fails a production build with the environment %j", (env) => {
  setBuildEnvironment(env);

  expect(createAppConfig).toThrow("A production build requires EXPO_PUBLIC_API_URL");
});

it("accepts a production build with an API URL", () => {
  setBuildEnvironment({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.com" });

  expect(createAppConfig().name).toBe("Dabba");
});

it("accepts an export of the dev entry without an API URL", () => {
  setBuildEnvironment({ NODE_ENV: "production" }, ["--conditions=dev-entry"]);

  expect(createAppConfig().name).toBe("Dabba");
});

it("accepts development without an API URL", () => {
  setBuildEnvironment({ NODE_ENV: "development" });

  expect(createAppConfig().name).toBe("Dabba");
});
