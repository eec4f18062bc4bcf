import {
  Body,
  Controller,
  Get,
  Headers,
  HttpCode,
  Post,
  Res,
} from '@nestjs/common';
import {ApiHeader, ApiOkResponse, ApiOperation} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {
  Claims,
  RequireAccessToken,
} from '../access-tokens/access-token.guard.js';
import type {AccessClaims} from '../access-tokens/grant.js';
import {ApiErrorResponse} from '../http/api-error.js';
import {
  type AdvisorQuota,
  advisorQuotaSchema,
  type AdvisorRequest,
  advisorRequestSchema,
  type AdvisorResponse,
  advisorResponseSchema,
  MONTH_KEY_HEADER,
} from './advisor.schemas.js';
import {AdvisorService} from './advisor.service.js';
import {parseMonthKey} from './quota/month-key.js';
import {QuotaService} from './quota/quota.service.js';

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}

@Controller('advisor')
@RequireAccessToken()
@ApiHeader({
  name: MONTH_KEY_HEADER,
  required: true,
  description: "The device's local month as YYYY-MM.",
})
@ApiErrorResponse(
  400,
  '`invalid_request`, or `invalid_month_key` (not the current month in any time zone; check the device clock).',
)
export class AdvisorController {
  constructor(
    private readonly advisor: AdvisorService,
    private readonly quota: QuotaService,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({
    summary: 'Answers one question. Refusals and errors are not counted.',
  })
  @ApiOkResponse({standardSchema: advisorResponseSchema})
  @ApiErrorResponse(
    402,
    '`quota_exhausted`: no question is left, or a free token asked without `pasted`.',
  )
  @ApiErrorResponse(413, '`payload_too_large`')
  @ApiErrorResponse(429, '`rate_limited`, or `model_busy`.')
  @ApiErrorResponse(
    502,
    '`model_failed`: unreachable, or an empty or truncated reply.',
  )
  @ApiErrorResponse(504, '`model_timeout`')
  askAdvisor(
    @Claims() claims: AccessClaims,
    @Headers(MONTH_KEY_HEADER) monthKey: string | undefined,
    @Body({schema: advisorRequestSchema}) body: AdvisorRequest,
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<AdvisorResponse> {
    return this.advisor.answerQuestion(
      body,
      claims,
      parseMonthKey(monthKey, new Date()),
      createDisconnectSignal(reply),
    );
  }

  @Get('quota')
  @ApiOperation({summary: 'Returns the remaining questions without using one.'})
  @ApiOkResponse({standardSchema: advisorQuotaSchema})
  @ApiErrorResponse(429, '`rate_limited`')
  getAdvisorQuota(
    @Claims() claims: AccessClaims,
    @Headers(MONTH_KEY_HEADER) monthKey: string | undefined,
  ): Promise<AdvisorQuota> {
    return this.quota.getQuota(claims, parseMonthKey(monthKey, new Date()));
  }
}
