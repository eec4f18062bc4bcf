import type {Runtime} from '../runtime';

// HANDOVER

export function observeBrokerReminders(_runtime: Runtime): () => void {
  return () => {};
}
