import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { resolveIncomingUrl } from '@/lib/links/resolveIncomingUrl';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
	// On Android the router reads the activity's intent: it times out after 150 ms, and finds a handled link again after
	// a reload. expo-linking's URL is synchronous, and LinkListener clears it once it has been handled.
	const url = initial && Platform.OS === 'android' ? (getLinkingURL() ?? '/') : path;
	return resolveIncomingUrl(url, { id: Date.now(), isLaunch: initial });
}
