import {StandardSchemaValidationPipe} from '@nestjs/common';
import {ApiError} from './api-error.js';

const MAX_MESSAGE_LENGTH = 300;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    validateCustomDecorators: true,
    exceptionFactory: issues => {
      const problems = issues.map(({path = [], message}) => {
        const keys = path.map(segment =>
          String(typeof segment === 'object' ? segment.key : segment),
        );
        return keys.length > 0 ? `${keys.join('.')}: ${message}` : message;
      });
      return new ApiError(
        400,
        'invalid_request',
        problems.join('; ').slice(0, MAX_MESSAGE_LENGTH),
      );
    },
  });
}
