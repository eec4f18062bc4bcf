import type {AxiosInstance} from 'axios';

// HANDOVER
export type PlanApi = {client: AxiosInstance};

export function createPlanApi(client: AxiosInstance): PlanApi {
  return {client};
}
