// Stateful mocks of expo-linking and expo-share-intent, written from their native sources.
import { Platform } from 'react-native';

const SHARE_KEY = 'handfulShareKey';

/** What the native modules hold for the process. */
class LibrarySystem {
	lastUrl = null;
	sharedText = null;
	urlListeners = new Set();
	shareListeners = new Set();

	reset() {
		Object.assign(this, new LibrarySystem());
	}

	openUrl(url) {
		this.lastUrl = url;
		for (const listener of this.urlListeners) listener({ url });
	}

	/** The iOS extension stores the text and opens a URL. Android stores the intent, and emits it to any listener. */
	shareText(text) {
		this.sharedText = text;
		if (Platform.OS === 'ios') this.openUrl(`handful://dataUrl=${SHARE_KEY}?nonce=1#text`);
		else this.emitSharedText();
	}

	emitSharedText() {
		if (this.sharedText === null) return;
		const payload = { text: this.sharedText, type: 'text' };
		const value = Platform.OS === 'ios' ? JSON.stringify(payload) : payload;
		for (const listener of this.shareListeners) listener({ value });
	}
}

export const librarySystem = new LibrarySystem();

function addListener(listeners, listener) {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
}

export const linkingLibrary = {
	getLinkingURL: () => librarySystem.lastUrl,
	clearInitialURL() {
		librarySystem.lastUrl = null;
	},
	addEventListener: (_eventName, listener) => addListener(librarySystem.urlListeners, listener),
};

export const shareIntentLibrary = {
	getShareExtensionKey: () => SHARE_KEY,
	ShareIntentModule: {
		addListener: (_eventName, listener) => addListener(librarySystem.shareListeners, listener),
		getShareIntent: () => Promise.resolve().then(() => librarySystem.emitSharedText()),
		clearShareIntent() {
			librarySystem.sharedText = null;
		},
	},
};
