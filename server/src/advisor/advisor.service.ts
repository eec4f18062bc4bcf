import {Inject, Injectable} from '@nestjs/common';
import type {AccessClaims} from '../access-tokens/grant.js';
import {ApiError} from '../http/api-error.js';
import type {
  AdvisorReply,
  AdvisorRequest,
  AdvisorResponse,
} from './advisor.schemas.js';
import {KnowledgeBase} from './knowledge-base/knowledge-base.js';
import {LanguageModel} from './model/language-model.js';
import {readModelReply} from './model/model-reply.js';
import {createPrompt} from './model/prompt.js';
import {QuotaService} from './quota/quota.service.js';

@Injectable()
export class AdvisorService {
  constructor(
    private readonly knowledgeBase: KnowledgeBase,
    private readonly quota: QuotaService,
    @Inject(LanguageModel) private readonly model: LanguageModel | null,
  ) {}

  /** `disconnectSignal` aborts when the client has gone, and so cannot receive the answer. */
  async answerQuestion(
    request: AdvisorRequest,
    claims: AccessClaims,
    monthKey: string,
    disconnectSignal: AbortSignal,
  ): Promise<AdvisorResponse> {
    if (claims.tier === 'free' && !request.pasted) {
      throw new ApiError(
        402,
        'quota_exhausted',
        'A free token allows one question, and only with pasted.',
      );
    }
    const reservation = await this.quota.reserveQuestion(claims, monthKey);
    const reply = await this.createReply(
      request,
      claims,
      disconnectSignal,
    ).catch(async (error: unknown) => {
      await reservation.release();
      throw error;
    });
    const isCounted = !reply.isRefusal && !disconnectSignal.aborted;
    return {
      ...reply,
      remainingQuestionCount: isCounted
        ? reservation.remainingCount
        : await reservation.release(),
    };
  }

  private async createReply(
    request: AdvisorRequest,
    claims: AccessClaims,
    disconnectSignal: AbortSignal,
  ): Promise<AdvisorReply> {
    const {reply, articles, analysis} =
      this.knowledgeBase.lookUpQuestion(request);
    const isScreenedOut = reply.isRefusal && reply.refusalReason !== 'no_match';
    if (
      isScreenedOut ||
      !this.model ||
      !(await this.quota.reserveModelAttempt(claims))
    ) {
      return reply;
    }
    const prompt = createPrompt(request, articles, analysis);
    return readModelReply(
      await this.model.completePrompt(prompt, disconnectSignal),
    );
  }
}
