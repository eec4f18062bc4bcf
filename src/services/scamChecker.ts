import type {AxiosInstance} from 'axios';

// HANDOVER
export type ScamChecker = {client: AxiosInstance};

export function createScamChecker(client: AxiosInstance): ScamChecker {
  return {client};
}
