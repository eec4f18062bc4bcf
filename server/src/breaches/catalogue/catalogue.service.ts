import {createHash} from 'node:crypto';
import {constants, gzipSync} from 'node:zlib';
import {Injectable} from '@nestjs/common';
import type {BreachCatalogue} from '../breach.schemas.js';
import {CatalogueRepository} from './catalogue.repository.js';

export interface SerializedCatalogue {
  revision: number;
  entityTag: string;
  json: Buffer;
  gzippedJson: Buffer;
}

@Injectable()
export class CatalogueService {
  private cache: SerializedCatalogue | undefined;

  constructor(private readonly repository: CatalogueRepository) {}

  /** Reads the revision on every call, because another instance may have refreshed. */
  async getCatalogue(): Promise<
    SerializedCatalogue & {refreshedAt: Date | null}
  > {
    const {revision, refreshedAt} = await this.repository.getState();
    if (this.cache?.revision !== revision) {
      this.cache = await this.serializeCatalogue();
    }
    return {...this.cache, refreshedAt};
  }

  private async serializeCatalogue(): Promise<SerializedCatalogue> {
    const {revision, breaches, hasSamples, refreshedAt, updatedAt} =
      await this.repository.getCatalogue();
    const catalogue: BreachCatalogue = {
      breaches,
      isComplete: refreshedAt !== null,
      isSample: hasSamples || undefined,
      updatedAt: updatedAt.toISOString(),
    };
    const json = Buffer.from(JSON.stringify(catalogue));
    return {
      revision,
      // Weak, because the plain and the gzipped body share it.
      entityTag: `W/"${createHash('sha256').update(json).digest('base64url')}"`,
      json,
      gzippedJson: gzipSync(json, {level: constants.Z_BEST_COMPRESSION}),
    };
  }
}
