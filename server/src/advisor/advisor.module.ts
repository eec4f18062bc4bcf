import {Module} from '@nestjs/common';
import {AccessTokensModule} from '../access-tokens/access-tokens.module.js';
import {Configuration} from '../configuration/configuration.js';
import {AdvisorController} from './advisor.controller.js';
import {AdvisorService} from './advisor.service.js';
import {
  getKnowledgeBase,
  KnowledgeBase,
} from './knowledge-base/knowledge-base.js';
import {createLanguageModel} from './model/chat-completions-model.js';
import {LanguageModel} from './model/language-model.js';
import {QuotaService} from './quota/quota.service.js';
import {UsageCountersRepository} from './quota/usage-counters.repository.js';

@Module({
  imports: [AccessTokensModule],
  controllers: [AdvisorController],
  providers: [
    AdvisorService,
    QuotaService,
    UsageCountersRepository,
    {provide: KnowledgeBase, useFactory: getKnowledgeBase},
    {
      provide: LanguageModel,
      inject: [Configuration],
      useFactory: createLanguageModel,
    },
  ],
})
export class AdvisorModule {}
