import {Module} from '@nestjs/common';
import {FamilyPlansRepository} from './family-plans.repository.js';
import {FamilySeatsRepository} from './family-seats.repository.js';

/** Separate from FamilySeatsModule, which imports AccessTokensModule, which reads seats. */
@Module({
  providers: [FamilyPlansRepository, FamilySeatsRepository],
  exports: [FamilyPlansRepository, FamilySeatsRepository],
})
export class FamilyRepositoriesModule {}
