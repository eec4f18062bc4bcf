import type {components} from '../../core/api.generated';
import type {RelayClient} from '../../core/sync/relayClient';
import {createMemoryRelay} from '../fakes/memoryRelay';
import type {Fault} from './faults';
import type {ModelReply} from './modelRoutes';
import type {MockRequest} from './route';

export type Breach = components['schemas']['Breach'];

/** Everything that the control routes and methods change. */
export type MockState = {
  fault: Fault | null;
  publishedBreaches: Breach[];
  /** Breached passwords beyond the built-in ones, by upper-case SHA-1. */
  addedHashCounts: Map<string, number>;
  modelReply: ModelReply;
  relay: RelayClient;
  requests: MockRequest[];
};

export function createMockState(): MockState {
  return {
    fault: null,
    publishedBreaches: [],
    addedHashCounts: new Map(),
    modelReply: {kind: 'text'},
    relay: createMemoryRelay(),
    requests: [],
  };
}
