import type {Runtime} from '../runtime';

// HANDOVER

export async function refreshEntitlement(_runtime: Runtime): Promise<void> {}
