import {Module} from '@nestjs/common';
import {SyncMessagesController} from './sync-messages.controller.js';
import {SyncMessagesRepository} from './sync-messages.repository.js';
import {SyncMessagesService} from './sync-messages.service.js';

@Module({
  controllers: [SyncMessagesController],
  providers: [SyncMessagesRepository, SyncMessagesService],
})
export class SyncMessagesModule {}
