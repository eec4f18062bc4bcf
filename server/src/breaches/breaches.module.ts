import {Module} from '@nestjs/common';
import {BreachesController} from './breaches.controller.js';
import {CatalogueRefreshService} from './catalogue/catalogue-refresh.service.js';
import {CatalogueRepository} from './catalogue/catalogue.repository.js';
import {CatalogueService} from './catalogue/catalogue.service.js';
import {LookupRepository} from './lookup/lookup.repository.js';
import {LookupService} from './lookup/lookup.service.js';

@Module({
  controllers: [BreachesController],
  providers: [
    CatalogueRefreshService,
    CatalogueRepository,
    CatalogueService,
    LookupRepository,
    LookupService,
  ],
})
export class BreachesModule {}
