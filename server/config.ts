import { z } from 'zod';
import type { GroceryConfig } from './grocery/groceryRoutes';

type Environment = Record<string, string | undefined>;

const KROGER_VARIABLES = ['KROGER_BASE_URL', 'KROGER_CLIENT_ID', 'KROGER_CLIENT_SECRET'] as const;

const createIntegerSchema = (minimum: number, maximum = Number.MAX_SAFE_INTEGER) => {
  const range =
    maximum === Number.MAX_SAFE_INTEGER ? `of at least ${minimum}` : `from ${minimum} to ${maximum}`;
  return z.coerce
    .number({ error: `must be an integer ${range}` })
    .int()
    .min(minimum)
    .max(maximum);
};

const createListSchema = (itemSchema: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);

export const portSchema = createIntegerSchema(0, 65_535);
export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
export const returnUrlSchema = z.url({ error: 'must be a URL, such as cookback://store-callback' });
const requiredTextSchema = z.string({ error: 'is required' });

export const languageModelConfigSchema = z
  .object({
    LLM_BASE_URL: httpUrlSchema,
    LLM_API_KEY: requiredTextSchema,
    LLM_MODEL: requiredTextSchema,
    LLM_TOKEN_LIMIT_FIELD: z
      .enum(['max_completion_tokens', 'max_tokens'], { error: 'must be max_completion_tokens or max_tokens' })
      .default('max_completion_tokens'),
  })
  .transform((variables) => ({
    languageModelConfig: {
      baseUrl: variables.LLM_BASE_URL,
      apiKey: variables.LLM_API_KEY,
      model: variables.LLM_MODEL,
      tokenLimitField: variables.LLM_TOKEN_LIMIT_FIELD,
    },
  }));

const groceryConfigSchema = z
  .object({
    KROGER_BASE_URL: httpUrlSchema.optional(),
    KROGER_CLIENT_ID: z.string().optional(),
    KROGER_CLIENT_SECRET: z.string().optional(),
    KROGER_REDIRECT_URI: httpUrlSchema.endsWith('/store/callback', 'must end in /store/callback').optional(),
    APP_RETURN_URL: returnUrlSchema.default('cookback://store-callback'),
  })
  .superRefine((variables, context) => {
    const presentName = KROGER_VARIABLES.find((name) => variables[name]);
    for (const name of KROGER_VARIABLES.filter((name) => presentName && !variables[name])) {
      context.addIssue({ code: 'custom', path: [name], message: `is required when ${presentName} is set` });
    }
  })
  .transform((variables): { grocery: GroceryConfig | null } => {
    const {
      KROGER_BASE_URL: baseUrl,
      KROGER_CLIENT_ID: clientId,
      KROGER_CLIENT_SECRET: clientSecret,
    } = variables;
    if (!baseUrl || !clientId || !clientSecret) return { grocery: null };
    const returnUrl = variables.APP_RETURN_URL;
    const redirectUri = variables.KROGER_REDIRECT_URI ?? returnUrl;
    const cartUrlTemplate = 'https://www.{domain}/cart';
    return { grocery: { baseUrl, clientId, clientSecret, redirectUri, returnUrl, cartUrlTemplate } };
  });

export const httpVariablesSchema = z.object({
  PORT: portSchema.default(3001),
  HOST: z.string().default('127.0.0.1'),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1).default(30),
  DAILY_MODEL_CALL_LIMIT: createIntegerSchema(0).default(1000),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: 'must list IP addresses or CIDR ranges' }),
  ),
  CORS_ORIGINS: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)),
});

export const selectHttpConfig = (variables: z.output<typeof httpVariablesSchema>) => ({
  port: variables.PORT,
  host: variables.HOST,
  rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  dailyModelCallLimit: variables.DAILY_MODEL_CALL_LIMIT,
  trustedProxies: variables.TRUSTED_PROXIES,
  corsOrigins: variables.CORS_ORIGINS,
});

export const serverConfigSchema = httpVariablesSchema
  .transform(selectHttpConfig)
  .and(languageModelConfigSchema)
  .and(groceryConfigSchema);

/** Treats a blank variable as unset. The error names each invalid variable and omits values, which can be secret. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const messages = new Set(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  throw new Error(['Invalid configuration:', ...messages].join('\n  '));
}
