import type { CaptureAdapters } from '@/types/adapters/capture';

export function createCaptureAdapters(): CaptureAdapters {
	return {};
}
