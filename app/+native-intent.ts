import { resolveIncomingUrl } from '@/lib/links/resolveIncomingUrl';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
	return resolveIncomingUrl(path, { id: Date.now(), isLaunch: initial });
}
