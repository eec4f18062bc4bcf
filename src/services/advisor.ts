import type {AxiosInstance} from 'axios';

// HANDOVER
export type Advisor = {client: AxiosInstance};

export function createAdvisor(client: AxiosInstance): Advisor {
  return {client};
}
