import {Body, Controller, Get, HttpCode, Post, Req, Res} from '@nestjs/common';
import {ApiHeader, ApiOkResponse, ApiResponse} from '@nestjs/swagger';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {ApiErrorResponse} from '../http/api-error.js';
import {
  breachCatalogueSchema,
  type BreachLookupRequest,
  breachLookupRequestSchema,
  type BreachLookupResponse,
  breachLookupResponseSchema,
  REFRESHED_AT_HEADER,
} from './breach.schemas.js';
import {CatalogueService} from './catalogue/catalogue.service.js';
import {sendCatalogue} from './catalogue/send-catalogue.js';
import {LookupService} from './lookup/lookup.service.js';

const CATALOGUE_HEADERS = {
  ETag: {schema: {type: 'string'}},
  [REFRESHED_AT_HEADER]: {
    description:
      'The last successful refresh from the provider. Absent when there was none.',
    schema: {type: 'string', format: 'date-time'},
  },
};

@Controller('breaches')
@ApiErrorResponse(429, '`rate_limited`')
export class BreachesController {
  constructor(
    private readonly catalogueService: CatalogueService,
    private readonly lookupService: LookupService,
  ) {}

  @Get()
  @ApiHeader({name: 'If-None-Match', required: false})
  @ApiOkResponse({
    standardSchema: breachCatalogueSchema,
    headers: CATALOGUE_HEADERS,
  })
  @ApiResponse({
    status: 304,
    description: 'Unchanged.',
    headers: CATALOGUE_HEADERS,
  })
  async getBreachCatalogue(
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendCatalogue(
      request,
      reply,
      await this.catalogueService.getCatalogue(),
    );
  }

  @Post('lookup')
  @HttpCode(200)
  @ApiOkResponse({standardSchema: breachLookupResponseSchema})
  @ApiErrorResponse(400, '`invalid_request`')
  @ApiErrorResponse(503, '`index_empty`')
  lookUpBreaches(
    @Body({schema: breachLookupRequestSchema}) body: BreachLookupRequest,
  ): Promise<BreachLookupResponse> {
    return this.lookupService.lookUpAddress(body.emailHash);
  }
}
