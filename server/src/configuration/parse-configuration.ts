import {z} from 'zod';
import type {Configuration} from './configuration.js';

export type Environment = Record<string, string | undefined>;

const MEBIBYTE = 1024 * 1024;
const HOUR_MS = 60 * 60 * 1000;
const PHONE_REQUEST_TIMEOUT_MS = 20_000;

const countSchema = z.coerce.number().int().nonnegative();
const httpUrlSchema = z.url({protocol: /^https?$/});
const proxyListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges',
      ),
    ),
  );

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const environmentSchema = databaseEnvironmentSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: countSchema.max(65_535).default(3000),
    TOKEN_SECRET: z
      .string('is required')
      .min(32, 'must have at least 32 characters'),
    TRUST_PROXY: proxyListSchema.default([]),
    RATE_LIMIT_PER_MINUTE: countSchema.default(60),
    REQUEST_LOG: z.stringbool().default(true),
    BREACH_CATALOGUE_URL: httpUrlSchema.default(
      'https://haveibeenpwned.com/api/v3/breaches',
    ),
    BREACH_REFRESH_INTERVAL_MS: countSchema
      .max(24 * HOUR_MS)
      .default(4 * HOUR_MS),
    MODEL_BASE_URL: httpUrlSchema.optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_TIMEOUT_MS: countSchema
      .positive()
      .lt(PHONE_REQUEST_TIMEOUT_MS)
      .default(15_000),
    MODEL_DAILY_LIMIT_PER_SUBJECT: countSchema.default(200),
    MODEL_DAILY_LIMIT_UNPAID: countSchema.default(2000),
    RELAY_BYTE_LIMIT: countSchema.default(2048 * MEBIBYTE),
    RELAY_BYTE_LIMIT_PER_CLIENT: countSchema.default(32 * MEBIBYTE),
  })
  .refine(variables => !variables.MODEL_BASE_URL || variables.MODEL_NAME, {
    path: ['MODEL_NAME'],
    message: 'is required when MODEL_BASE_URL is set',
  });

/** An empty variable counts as unset. The error names variables but never their values. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfiguration(environment: Environment): Configuration {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    tokenSecret: variables.TOKEN_SECRET,
    trustedProxies: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    isRequestLogEnabled: variables.REQUEST_LOG,
    breachCatalogueUrl: variables.BREACH_CATALOGUE_URL,
    breachRefreshIntervalMs: variables.BREACH_REFRESH_INTERVAL_MS,
    modelBaseUrl: variables.MODEL_BASE_URL,
    modelApiKey: variables.MODEL_API_KEY,
    modelName: variables.MODEL_NAME,
    modelTimeoutMs: variables.MODEL_TIMEOUT_MS,
    modelDailyLimitPerSubject: variables.MODEL_DAILY_LIMIT_PER_SUBJECT,
    modelDailyLimitUnpaid: variables.MODEL_DAILY_LIMIT_UNPAID,
    relayByteLimit: variables.RELAY_BYTE_LIMIT,
    relayByteLimitPerClient: variables.RELAY_BYTE_LIMIT_PER_CLIENT,
  };
}
