import {z} from 'zod';
import type {Breach} from '../breach.schemas.js';

const REQUEST_TIMEOUT_MS = 60_000;

// Unknown fields are dropped. The two flags that hide a breach from lookups are required,
// so that a renamed field cannot make a sensitive breach searchable.
const providerRecordSchema = z.object({
  Name: z.string().min(1),
  Title: z.string().min(1),
  Domain: z.string(),
  BreachDate: z.iso.date(),
  AddedDate: z.iso.datetime().optional(),
  DataClasses: z.array(z.string()),
  IsVerified: z.boolean(),
  IsSensitive: z.boolean(),
  IsRetired: z.boolean(),
  IsFabricated: z.boolean().optional(),
  IsSpamList: z.boolean().optional(),
  IsMalware: z.boolean().optional(),
  IsStealerLog: z.boolean().optional(),
});

const providerCatalogueSchema = z
  .array(providerRecordSchema)
  .min(1)
  .refine(
    records =>
      new Set(records.map(record => record.Name)).size === records.length,
    'Name must be unique',
  );

function toBreach(record: z.infer<typeof providerRecordSchema>): Breach {
  return {
    id: record.Name,
    title: record.Title,
    domain: record.Domain.trim().toLowerCase(),
    breachDate: record.BreachDate,
    dataClasses: record.DataClasses,
    isVerified: record.IsVerified,
    addedAt: record.AddedDate,
    // JSON omits undefined, which keeps false flags out of the response.
    isSensitive: record.IsSensitive || undefined,
    isFabricated: record.IsFabricated || undefined,
    isSpamList: record.IsSpamList || undefined,
    isRetired: record.IsRetired || undefined,
    isMalware: record.IsMalware || undefined,
    isStealerLog: record.IsStealerLog || undefined,
  };
}

/** Rejects the whole catalogue for one invalid record, because a partial one would read as complete. */
export function parseProviderCatalogue(body: unknown): Breach[] {
  const result = providerCatalogueSchema.safeParse(body);
  if (!result.success) {
    const firstIssue = new z.ZodError(result.error.issues.slice(0, 1));
    throw new Error(`Invalid catalogue: ${z.prettifyError(firstIssue)}`);
  }
  return result.data.map(toBreach);
}

export async function fetchProviderCatalogue(
  url: string,
  signal: AbortSignal,
): Promise<Breach[]> {
  const response = await fetch(url, {
    // The provider refuses a request without a user agent that names the app.
    headers: {'User-Agent': 'Porchlight', Accept: 'application/json'},
    signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`BREACH_CATALOGUE_URL returned status ${response.status}`);
  }
  return parseProviderCatalogue(await response.json());
}
