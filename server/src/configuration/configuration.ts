/** Validated settings, injectable everywhere. See docs/server.md for the variables. */
export abstract class Configuration {
  abstract readonly databaseUrl: string;
  abstract readonly host: string;
  abstract readonly port: number;
  abstract readonly tokenSecret: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is accepted. */
  abstract readonly trustedProxies: string[];
  /** Per client address and route. 0 turns the rate limiter off. */
  abstract readonly rateLimitPerMinute: number;
  abstract readonly isRequestLogEnabled: boolean;
  abstract readonly breachCatalogueUrl: string;
  /** 0 turns the catalogue refresh off, also at start. */
  abstract readonly breachRefreshIntervalMs: number;
  abstract readonly modelBaseUrl: string | undefined;
  abstract readonly modelApiKey: string | undefined;
  abstract readonly modelName: string | undefined;
  abstract readonly modelTimeoutMs: number;
  abstract readonly modelDailyLimitPerSubject: number;
  abstract readonly modelDailyLimitUnpaid: number;
  abstract readonly relayByteLimit: number;
  abstract readonly relayByteLimitPerClient: number;
}
