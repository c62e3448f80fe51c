import type { FocusAdapters } from '@/types/adapters/focus';

export function createFocusAdapters(): FocusAdapters {
	return {};
}
