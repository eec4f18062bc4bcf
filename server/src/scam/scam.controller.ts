import {Body, Controller, HttpCode, Post} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {ApiErrorResponse} from '../http/api-error.js';
import {analyzeMessage} from './engine/analyze-message.js';
import {
  type ScamRequest,
  scamRequestSchema,
  type ScamResponse,
  scamResponseSchema,
} from './scam.schemas.js';

@Controller('scam')
export class ScamController {
  @Post()
  @HttpCode(200)
  @ApiOkResponse({standardSchema: scamResponseSchema})
  @ApiErrorResponse(400, '`invalid_request`')
  @ApiErrorResponse(429, '`rate_limited`')
  checkMessage(
    @Body({schema: scamRequestSchema}) body: ScamRequest,
  ): ScamResponse {
    return analyzeMessage(body.text);
  }
}
