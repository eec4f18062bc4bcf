import type {AxiosInstance} from 'axios';
import {createHttpRelayClient} from '../../core/sync/httpRelayClient';
import type {RelayClient} from '../../core/sync/relayClient';
import {createAdvisor, type Advisor} from './advisor';
import type {Billing} from './billing';
import {createBreachSource, type BreachSource} from './breachSource';
import type {DeviceServices} from './device';
import {createPlanApi, type PlanApi} from './planApi';
import {createScamChecker, type ScamChecker} from './scamChecker';

type ServerServices = {
  advisor: Advisor;
  breachSource: BreachSource;
  planApi: PlanApi;
  relay: RelayClient;
  scamChecker: ScamChecker;
};

/** Everything outside the app. An entry point builds it and passes it to `App`. */
export type Services = DeviceServices & ServerServices & {billing: Billing};

export function createServerServices(client: AxiosInstance): ServerServices {
  return {
    advisor: createAdvisor(client),
    breachSource: createBreachSource(client),
    planApi: createPlanApi(client),
    relay: createHttpRelayClient(client),
    scamChecker: createScamChecker(client),
  };
}
