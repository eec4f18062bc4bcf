import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {Configuration} from '../../configuration/configuration.js';
import {getErrorMessage} from '../../run-command.js';
import {BUNDLED_BREACHES} from './bundled-snapshot.js';
import {CatalogueRepository} from './catalogue.repository.js';
import {fetchProviderCatalogue} from './provider-catalogue.js';

const RETRY_DELAY_MS = 5 * 60 * 1000;

@Injectable()
export class CatalogueRefreshService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private readonly logger = new Logger(CatalogueRefreshService.name);
  private readonly shutdownController = new AbortController();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly configuration: Configuration,
    private readonly repository: CatalogueRepository,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.repository
      .seedBreaches(BUNDLED_BREACHES)
      .catch((error: unknown) => {
        throw new Error(
          `Cannot use the database at DATABASE_URL; check that it is running and that "npm run migrate" has run: ${getErrorMessage(error)}`,
          {cause: error},
        );
      });
    if (this.configuration.breachRefreshIntervalMs > 0) {
      // Not awaited: a slow provider must not delay the start.
      void this.refreshAndReschedule();
    }
  }

  onModuleDestroy(): void {
    this.shutdownController.abort();
    clearTimeout(this.timer);
  }

  /** Resolves to whether it succeeded. A failure changes nothing. */
  async refreshCatalogue(): Promise<boolean> {
    const {signal} = this.shutdownController;
    try {
      const breaches = await fetchProviderCatalogue(
        this.configuration.breachCatalogueUrl,
        signal,
      );
      const changedCount = await this.repository.saveRefresh(breaches);
      if (changedCount > 0) {
        this.logger.log('catalogue_changed', {changedCount});
      }
      return true;
    } catch (error) {
      if (!signal.aborted) {
        this.logger.warn('catalogue_refresh_failed', {
          reason: getErrorMessage(error),
        });
      }
      return false;
    }
  }

  private async refreshAndReschedule(): Promise<void> {
    const intervalMs = this.configuration.breachRefreshIntervalMs;
    const hasSucceeded = await this.refreshCatalogue();
    if (!this.shutdownController.signal.aborted) {
      this.timer = setTimeout(
        () => void this.refreshAndReschedule(),
        hasSucceeded ? intervalMs : Math.min(intervalMs, RETRY_DELAY_MS),
      );
    }
  }
}
