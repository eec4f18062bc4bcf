import type {Runtime} from '../runtime';

// HANDOVER

export async function syncWithDesktop(_runtime: Runtime): Promise<void> {}

export async function unpairDesktop(_runtime: Runtime): Promise<void> {}

export function observeSyncedChanges(_runtime: Runtime): () => void {
  return () => {};
}
