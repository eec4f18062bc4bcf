import {
  MutationCache,
  QueryClient,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import type {CompanionStatus, StoredFinding} from '../../launcherApi';
import {fetchFindings, fetchStatus} from './requests';

const STATUS_POLL_INTERVAL_MS = 1000;

export type CompanionState = CompanionStatus & {findings: StoredFinding[]};

/** The findings can be megabytes, so they are fetched only when their revision changes. */
async function fetchCompanionState(
  previousState: CompanionState | undefined,
): Promise<CompanionState> {
  const status = await fetchStatus();
  const findings =
    previousState?.findingsRevision === status.findingsRevision
      ? previousState.findings
      : await fetchFindings();
  return {...status, findings};
}

const companionQuery = queryOptions({
  queryKey: ['companion'],
  queryFn: ({client, queryKey}) =>
    fetchCompanionState(client.getQueryData(queryKey)),
  refetchInterval: STATUS_POLL_INTERVAL_MS,
  retry: 1,
});

export const queryClient: QueryClient = new QueryClient({
  // The launcher is on this computer, so it is reachable without a network.
  defaultOptions: {
    queries: {networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
  // A mutation stays pending until the page shows its result.
  mutationCache: new MutationCache({onSettled: refreshCompanionState}),
});

export function refreshCompanionState(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: companionQuery.queryKey});
}

export function useCompanionState(): UseQueryResult<CompanionState> {
  return useQuery(companionQuery);
}
