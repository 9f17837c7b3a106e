import { z } from "zod";
import { formatIssues } from "./format-issues.ts";

const createIntegerSchema = (minimum: number) => z.coerce.number().int().min(minimum);
const timeoutSchema = createIntegerSchema(1).max(60_000).default(5000);

const serverSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "Expected a postgres:// URL" }),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0).max(65_535).default(4100),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0).default(0),
  DATABASE_TIMEOUT_MS: timeoutSchema,
  STORE_TIMEOUT_MS: timeoutSchema,
  FEEDBACK_REQUESTS_PER_HOUR: createIntegerSchema(1).default(60),
  VERIFY_REQUESTS_PER_HOUR: createIntegerSchema(1).default(120),
  RESTORE_FAILURES_PER_HOUR: createIntegerSchema(1).default(20),
  PRO_PRODUCT_ID: z.string().default("dabba_pro"),
  APPLE_BUNDLE_ID: z.string().default("app.dabba.mobile"),
  GOOGLE_PACKAGE_NAME: z.string().default("app.dabba.mobile"),
  GOOGLE_SERVICE_ACCOUNT_PATH: z.string().optional(),
});

const appleVariableSchema = z.string("Required when any other Apple credential is set");

const appleSchema = z.object({
  APPLE_APP_ID: appleVariableSchema.regex(/^\d+$/, "Expected a number").transform(Number),
  APPLE_ISSUER_ID: appleVariableSchema,
  APPLE_KEY_ID: appleVariableSchema,
  APPLE_PRIVATE_KEY_PATH: appleVariableSchema,
  APPLE_ROOT_CERTIFICATE_PATHS: appleVariableSchema.transform((paths) => paths.split(/\s*,\s*/)),
});

export type AppleEnv = z.infer<typeof appleSchema>;
export type Env = z.infer<typeof serverSchema> & { apple?: AppleEnv };

function parseVariables<Output>(schema: z.ZodType<Output>, variables: object): Output {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(`Invalid environment: ${formatIssues(result.error)}`);
}

/** Validates the configuration. A blank variable counts as unset, as in `.env.example`. */
export function parseEnv(source: NodeJS.ProcessEnv): Env {
  const variables = Object.fromEntries(
    Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const hasAppleCredentials = Object.keys(appleSchema.shape).some((name) => variables[name]);
  return {
    ...parseVariables(serverSchema, variables),
    apple: hasAppleCredentials ? parseVariables(appleSchema, variables) : undefined,
  };
}
