import {ApiResponse} from '@nestjs/swagger';
import {z} from 'zod';

const apiErrorSchema = z
  .object({code: z.string(), message: z.string()})
  .meta({id: 'ApiError'});

/** An expected failure. `code` and `message` are sent to the client and are not logged. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Declares an error response of a route in the OpenAPI document. */
export function ApiErrorResponse(
  status: number,
  description: string,
): MethodDecorator & ClassDecorator {
  return ApiResponse({status, description, standardSchema: apiErrorSchema});
}
