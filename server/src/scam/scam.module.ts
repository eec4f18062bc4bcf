import {Module} from '@nestjs/common';
import {ScamController} from './scam.controller.js';

@Module({controllers: [ScamController]})
export class ScamModule {}
