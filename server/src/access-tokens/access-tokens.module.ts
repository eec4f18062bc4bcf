import {createSecretKey} from 'node:crypto';
import {Module} from '@nestjs/common';
import {JwtModule} from '@nestjs/jwt';
import {Configuration} from '../configuration/configuration.js';
import {FamilyRepositoriesModule} from '../family-seats/family-repositories.module.js';
import {AccessTokensController} from './access-tokens.controller.js';
import {AccessTokensService} from './access-tokens.service.js';
import {deriveKey} from './derive-key.js';
import {GrantsService} from './grants.service.js';
import {KeyedHasher} from './keyed-hasher.js';
import {TrialsRepository} from './trials.repository.js';

@Module({
  imports: [
    FamilyRepositoriesModule,
    JwtModule.registerAsync({
      inject: [Configuration],
      useFactory: ({tokenSecret}: Configuration) => ({
        secret: createSecretKey(deriveKey(tokenSecret, 'token-signature')),
        signOptions: {algorithm: 'HS256'},
        verifyOptions: {algorithms: ['HS256']},
      }),
    }),
  ],
  controllers: [AccessTokensController],
  providers: [
    AccessTokensService,
    GrantsService,
    KeyedHasher,
    TrialsRepository,
  ],
  exports: [AccessTokensService, KeyedHasher],
})
export class AccessTokensModule {}
