import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, type ShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { isShareExtensionUrl } from '@/lib/links/resolveIncomingUrl';
import type { SharedTextReceiver } from '@/types/adapters/capture';

/** A browser shares the page title apart from the URL. It goes first, so that it becomes the card's title. */
function joinTitleAndText({ text, meta }: ShareIntent): string {
	const title = meta?.title?.trim();
	const body = text?.trim() ?? '';
	return title && body && !body.includes(title) ? `${title}\n${body}` : body;
}

/** The iOS extension stores its payload and opens a URL that names it. */
function subscribeToShareExtensionUrls() {
	const requestPayload = (url: string | null) => {
		if (url && isShareExtensionUrl(url)) ShareIntentModule?.getShareIntent(url);
	};
	requestPayload(getLinkingURL());
	return addEventListener('url', ({ url }) => requestPayload(url));
}

/** Android emits an intent for a running activity by itself, but holds one that created the activity. */
function subscribeToLaunchIntents() {
	ShareIntentModule?.getShareIntent('');
	return AppState.addEventListener('change', state => {
		if (state === 'active') ShareIntentModule?.getShareIntent('');
	});
}

export function createSharedTextReceiver(): SharedTextReceiver {
	return {
		subscribe(listener) {
			const payloadSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
				const text = joinTitleAndText(parseShareIntent(value, {}));
				// A payload left in the app group would be delivered again after a reload.
				void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
				if (text) listener(text);
			});
			const launchSubscription = Platform.OS === 'ios' ? subscribeToShareExtensionUrls() : subscribeToLaunchIntents();
			return () => {
				payloadSubscription?.remove();
				launchSubscription.remove();
			};
		},
	};
}
