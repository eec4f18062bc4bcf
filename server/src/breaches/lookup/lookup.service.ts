import {Injectable} from '@nestjs/common';
import {ApiError} from '../../http/api-error.js';
import type {BreachLookupResponse} from '../breach.schemas.js';
import {LookupRepository} from './lookup.repository.js';

@Injectable()
export class LookupService {
  constructor(private readonly repository: LookupRepository) {}

  async lookUpAddress(emailHash: string): Promise<BreachLookupResponse> {
    const rows = await this.repository.findMatches(
      Buffer.from(emailHash, 'hex'),
    );
    const [coverage] = rows;
    if (!coverage?.updatedAt) {
      throw new ApiError(
        503,
        'index_empty',
        'No searchable address list has been imported.',
      );
    }
    return {
      breaches: rows.flatMap(row => row.breach ?? []),
      coverage: {
        breachCount: coverage.breachCount,
        updatedAt: coverage.updatedAt.toISOString(),
        isSample: coverage.breachCount === 0 || rows.some(row => row.isSample),
      },
    };
  }
}
