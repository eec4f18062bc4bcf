import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Ip,
  Param,
  Put,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import {ApiErrorResponse} from '../http/api-error.js';
import {ChannelHash} from './channel-hash.decorator.js';
import {
  type Direction,
  directionSchema,
  type GetSyncMessageResponse,
  getSyncMessageResponseSchema,
  messageIdSchema,
  type PutSyncMessageRequest,
  putSyncMessageRequestSchema,
  type PutSyncMessageResponse,
  putSyncMessageResponseSchema,
} from './sync-message.schemas.js';
import {SyncMessagesService} from './sync-messages.service.js';

@Controller('sync-messages')
@ApiBearerAuth()
@ApiErrorResponse(400, '`invalid_request`')
@ApiErrorResponse(401, '`invalid_credential`')
@ApiErrorResponse(429, '`rate_limited`, or `relay_client_limit` for PUT')
export class SyncMessagesController {
  constructor(private readonly service: SyncMessagesService) {}

  @Put(':direction')
  @ApiOkResponse({standardSchema: putSyncMessageResponseSchema})
  @ApiErrorResponse(413, '`payload_too_large`')
  @ApiErrorResponse(503, '`relay_full`')
  putSyncMessage(
    @ChannelHash() channelHash: Buffer,
    @Param('direction', {schema: directionSchema}) direction: Direction,
    @Body({schema: putSyncMessageRequestSchema}) body: PutSyncMessageRequest,
    @Ip() clientAddress: string,
  ): Promise<PutSyncMessageResponse> {
    return this.service.putMessage(
      {channelHash, direction},
      Buffer.from(body.ciphertext, 'base64'),
      clientAddress,
    );
  }

  @Get(':direction')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({standardSchema: getSyncMessageResponseSchema})
  getSyncMessage(
    @ChannelHash() channelHash: Buffer,
    @Param('direction', {schema: directionSchema}) direction: Direction,
  ): Promise<GetSyncMessageResponse> {
    return this.service.getMessage({channelHash, direction});
  }

  @Delete(':direction/:messageId')
  @HttpCode(204)
  @ApiNoContentResponse({
    description: 'The message is deleted. A newer message is kept.',
  })
  acknowledgeSyncMessage(
    @ChannelHash() channelHash: Buffer,
    @Param('direction', {schema: directionSchema}) direction: Direction,
    @Param('messageId', {schema: messageIdSchema}) messageId: string,
  ): Promise<void> {
    return this.service.acknowledgeMessage({channelHash, direction}, messageId);
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse({description: 'Both directions are empty.'})
  deleteSyncMessages(@ChannelHash() channelHash: Buffer): Promise<void> {
    return this.service.deleteChannelMessages(channelHash);
  }
}
