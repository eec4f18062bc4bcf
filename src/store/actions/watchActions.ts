import type {Runtime} from '../runtime';

// HANDOVER

export async function watchSites(_runtime: Runtime): Promise<void> {}
