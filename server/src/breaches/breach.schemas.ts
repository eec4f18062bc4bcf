import {z} from 'zod';

export const REFRESHED_AT_HEADER = 'X-Catalogue-Refreshed-At';

const flagSchema = z.boolean().optional().describe('Present only when true.');

export const breachSchema = z
  .object({
    id: z.string().min(1),
    title: z.string().min(1),
    domain: z
      .string()
      .describe('Lower case. Empty when the breach has no single site.'),
    breachDate: z.iso.date(),
    dataClasses: z.array(z.string()),
    isVerified: z.boolean(),
    addedAt: z.iso
      .datetime()
      .optional()
      .describe('When the provider published the breach.'),
    isSensitive: flagSchema,
    isFabricated: flagSchema,
    isSpamList: flagSchema,
    isRetired: flagSchema,
    isMalware: flagSchema,
    isStealerLog: flagSchema,
  })
  .meta({id: 'Breach'});

export const breachCatalogueSchema = z
  .object({
    breaches: z.array(breachSchema),
    isComplete: z
      .boolean()
      .describe('False until a refresh from the provider has succeeded.'),
    isSample: z
      .boolean()
      .optional()
      .describe('Present, and true, when the server holds sample breaches.'),
    updatedAt: z.iso.datetime().describe('When the content last changed.'),
  })
  .meta({id: 'BreachCatalogue'});

export const breachLookupRequestSchema = z
  .strictObject({
    emailHash: z
      .string()
      .regex(/^[0-9a-fA-F]{40}$/, 'must be 40 hexadecimal characters')
      .describe('SHA-1 of the trimmed, lower-cased address.'),
  })
  .meta({id: 'BreachLookupRequest'});

const breachCoverageSchema = z
  .object({
    breachCount: z
      .int()
      .nonnegative()
      .describe('Fully imported, searchable breaches, without samples.'),
    updatedAt: z.iso
      .datetime()
      .describe('When the newest of them was imported.'),
    isSample: z
      .boolean()
      .describe(
        'True when only sample lists were searched, or when a returned breach comes from one.',
      ),
  })
  .meta({id: 'BreachCoverage'});

export const breachLookupResponseSchema = z
  .object({breaches: z.array(breachSchema), coverage: breachCoverageSchema})
  .meta({id: 'BreachLookupResponse'});

export type Breach = z.infer<typeof breachSchema>;
export type BreachCatalogue = z.infer<typeof breachCatalogueSchema>;
export type BreachLookupRequest = z.infer<typeof breachLookupRequestSchema>;
export type BreachLookupResponse = z.infer<typeof breachLookupResponseSchema>;
