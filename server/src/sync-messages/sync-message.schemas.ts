import {z} from 'zod';

export const directionSchema = z.enum(['to-phone', 'to-desktop']);
export const messageIdSchema = z.uuid();

export const putSyncMessageRequestSchema = z
  .strictObject({
    ciphertext: z.base64().min(1).describe('At most 4 MiB after decoding.'),
  })
  .meta({id: 'PutSyncMessageRequest'});

export const putSyncMessageResponseSchema = z
  .object({id: messageIdSchema})
  .meta({id: 'PutSyncMessageResponse'});

export const getSyncMessageResponseSchema = z
  .object({
    message: z
      .object({id: messageIdSchema, ciphertext: z.string()})
      .nullable()
      .describe('Null when no message is waiting.'),
  })
  .meta({id: 'GetSyncMessageResponse'});

export type Direction = z.infer<typeof directionSchema>;
export type PutSyncMessageRequest = z.infer<typeof putSyncMessageRequestSchema>;
export type PutSyncMessageResponse = z.infer<
  typeof putSyncMessageResponseSchema
>;
export type GetSyncMessageResponse = z.infer<
  typeof getSyncMessageResponseSchema
>;
