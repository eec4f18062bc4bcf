import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {SkipThrottle} from '@nestjs/throttler';
import {z} from 'zod';
import {Database} from '../database/database.js';
import {ApiError, ApiErrorResponse} from '../http/api-error.js';

const healthSchema = z.object({status: z.literal('ok')}).meta({id: 'Health'});

@Controller('health')
@SkipThrottle()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOkResponse({standardSchema: healthSchema})
  @ApiErrorResponse(503, '`database_unavailable`')
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.query('SELECT 1');
    } catch {
      throw new ApiError(
        503,
        'database_unavailable',
        'The database does not answer.',
      );
    }
    return {status: 'ok'};
  }
}
