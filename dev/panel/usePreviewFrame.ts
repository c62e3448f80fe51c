import { useEffect, useRef, useState } from 'react';

import type { Preview } from '../createPreview';
import type { Seed } from '../writeSeed';

const UNLOCK_POLL_INTERVAL_MS = 100;

/** The SQLite worker outlives the unloaded app for a moment, and its files stay locked until it has ended. */
async function removeWhenUnlocked(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
	try {
		await directory.removeEntry(name, { recursive: true });
	} catch (error) {
		if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError')) throw error;
		await new Promise(resolve => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS));
		await removeWhenUnlocked(directory, name);
	}
}

async function eraseStorage(): Promise<void> {
	localStorage.clear();
	const rootDirectory = await navigator.storage.getDirectory();
	for await (const name of rootDirectory.keys()) await removeWhenUnlocked(rootDirectory, name);
}

/** Connects the page to the app in its iframe. `preview` is null while the app is loading. */
export function usePreviewFrame() {
	const frameRef = useRef<HTMLIFrameElement>(null);
	const pendingSeedRef = useRef<Seed | null>(null);
	const [preview, setPreview] = useState<Preview | null>(null);

	useEffect(() => {
		window.prepareLaunch = async () => {
			const launchedPreview = frameRef.current?.contentWindow?.preview ?? null;
			if (pendingSeedRef.current) await launchedPreview?.writeSeed(pendingSeedRef.current);
			pendingSeedRef.current = null;
			setPreview(launchedPreview);
		};
	}, []);

	function reinstallApp(seed: Seed | null) {
		const frame = frameRef.current;
		if (!frame) return;
		setPreview(null);
		pendingSeedRef.current = seed;
		// The app holds its database files open until it is unloaded.
		frame.addEventListener('load', () => void eraseStorage().then(() => (frame.src = '/')), { once: true });
		frame.src = 'about:blank';
	}

	return { frameRef, preview, reinstallApp };
}
