import { LINK_SCHEME } from '@/config/capture';

interface LinkDelivery {
	/** Differs for each delivery, so that a route that is already open notices the link. */
	id: number;
	/** True when the link started the app. */
	isLaunch: boolean;
}

const ACTION_URL_PATTERN = new RegExp(`^${LINK_SCHEME}:/*(add|count|finish)/?(?:[?#]([^]*))?$`, 'i');
/** A hand-built link often leaves `#` and `&` unescaped, so the text ends only where another parameter starts. */
const TEXT_PARAMETER_PATTERN = /(?:^|&)text=([^]*?)(?:&(?:source|x-[a-z]+)=|$)/;
const SHARE_SOURCE_PATTERN = /(?:^|&)source=share(?:&|$)/;

export function isShareExtensionUrl(url: string): boolean {
	return url.startsWith(`${LINK_SCHEME}://dataUrl=`);
}

/** Returns whether `url` is one of the app's links and opens a screen other than the quick add sheet. */
export function leavesQuickAdd(url: string): boolean {
	const isAddLink = ACTION_URL_PATTERN.exec(url)?.[1]?.toLowerCase() === 'add';
	return url.toLowerCase().startsWith(`${LINK_SCHEME}:`) && !isAddLink && !isShareExtensionUrl(url);
}

/** A `%` that starts no escape stays as it is, and invalid UTF-8 becomes U+FFFD. */
function decodeText(encodedText: string): string {
	// Only form encoding writes a space as `+`, and it leaves no other kind of space.
	const spacedText = / |%20/.test(encodedText) ? encodedText : encodedText.replaceAll('+', ' ');
	return spacedText
		.replace(/(?:%[\da-f]{2})+/gi, escapes =>
			new TextDecoder().decode(Uint8Array.from(escapes.slice(1).split('%'), hex => parseInt(hex, 16))),
		)
		.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

/**
 * Returns the route for a URL that the system opened, or null to stay on the current screen. It decodes the text
 * itself because the router would decode it twice and cut it at `#`.
 */
export function resolveIncomingUrl(url: string, delivery: LinkDelivery): string | null {
	// The shared text adapter reads this URL.
	if (isShareExtensionUrl(url)) return delivery.isLaunch ? '/' : null;

	const [, action, query = ''] = ACTION_URL_PATTERN.exec(url) ?? [];
	switch (action?.toLowerCase()) {
		case 'add': {
			const text = decodeText(TEXT_PARAMETER_PATTERN.exec(query)?.[1] ?? '');
			const source = SHARE_SOURCE_PATTERN.test(query) ? 'share' : 'shortcut';
			return text.trim() ? `/add?delivery=${delivery.id}&source=${source}&text=${encodeURIComponent(text)}` : '/add';
		}
		case 'count':
			return '/count';
		case 'finish':
			return `/finish?delivery=${delivery.id}`;
		default:
			return url;
	}
}
