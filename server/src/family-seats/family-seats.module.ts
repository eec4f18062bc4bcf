import {Module} from '@nestjs/common';
import {AccessTokensModule} from '../access-tokens/access-tokens.module.js';
import {FamilyRepositoriesModule} from './family-repositories.module.js';
import {
  FamilyMemberController,
  FamilyOwnerController,
} from './family-seats.controller.js';
import {FamilySeatsService} from './family-seats.service.js';

@Module({
  imports: [AccessTokensModule, FamilyRepositoriesModule],
  controllers: [FamilyOwnerController, FamilyMemberController],
  providers: [FamilySeatsService],
})
export class FamilySeatsModule {}
