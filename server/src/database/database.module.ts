import {Global, Module} from '@nestjs/common';
import {Configuration} from '../configuration/configuration.js';
import {Database} from './database.js';

/** Below the phone's 20 s, so that a stalled database gives an error response. */
const QUERY_TIMEOUT_MS = 10_000;

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [Configuration],
      useFactory: ({databaseUrl}: Configuration) =>
        new Database({
          connectionString: databaseUrl,
          query_timeout: QUERY_TIMEOUT_MS,
        }),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
