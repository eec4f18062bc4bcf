import {Module} from '@nestjs/common';
import {BreachesController} from './breaches.controller.js';
import {CatalogueRepository} from './catalogue/catalogue.repository.js';
import {CatalogueService} from './catalogue/catalogue.service.js';
import {LookupRepository} from './lookup/lookup.repository.js';
import {LookupService} from './lookup/lookup.service.js';

@Module({
  controllers: [BreachesController],
  providers: [
    CatalogueRepository,
    CatalogueService,
    LookupRepository,
    LookupService,
  ],
})
export class BreachesModule {}
