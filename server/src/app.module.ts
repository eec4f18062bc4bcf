import {type DynamicModule, Module} from '@nestjs/common';
import {APP_FILTER, APP_GUARD, APP_PIPE} from '@nestjs/core';
import {ScheduleModule} from '@nestjs/schedule';
import {minutes, ThrottlerGuard, ThrottlerModule} from '@nestjs/throttler';
import {AccessTokensModule} from './access-tokens/access-tokens.module.js';
import {ReceiptVerifier} from './access-tokens/receipt-verifier.js';
import {AdvisorModule} from './advisor/advisor.module.js';
import {BreachesModule} from './breaches/breaches.module.js';
import {Configuration} from './configuration/configuration.js';
import {DatabaseModule} from './database/database.module.js';
import {FamilySeatsModule} from './family-seats/family-seats.module.js';
import {HealthModule} from './health/health.module.js';
import {ApiErrorFilter} from './http/api-error.filter.js';
import {createValidationPipe} from './http/validation-pipe.js';
import {ScamModule} from './scam/scam.module.js';
import {SyncMessagesModule} from './sync-messages/sync-messages.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    HealthModule,
    BreachesModule,
    ScamModule,
    AccessTokensModule,
    AdvisorModule,
    FamilySeatsModule,
    SyncMessagesModule,
  ],
  providers: [
    {provide: APP_FILTER, useClass: ApiErrorFilter},
    {provide: APP_PIPE, useFactory: createValidationPipe},
  ],
})
export class AppModule {
  static forRoot(
    configuration: Configuration,
    receiptVerifier: ReceiptVerifier | null,
  ): DynamicModule {
    const limit = configuration.rateLimitPerMinute;
    return {
      module: AppModule,
      global: true,
      imports: [ThrottlerModule.forRoot([{ttl: minutes(1), limit}])],
      providers: [
        {provide: Configuration, useValue: configuration},
        {provide: ReceiptVerifier, useValue: receiptVerifier},
        ...(limit > 0 ? [{provide: APP_GUARD, useClass: ThrottlerGuard}] : []),
      ],
      exports: [Configuration, ReceiptVerifier],
    };
  }
}
