import { useEffect, useState } from 'react';

import { prepareDictation, runDictation } from '@/services/capture/dictation';
import type { SpeechSession } from '@/types/adapters/capture';

import { useAppContext } from './useAppContext';

/** Dictates into the quick add draft. Listening ends when the component unmounts. */
export function useDictation() {
	const context = useAppContext();
	const [session, setSession] = useState<SpeechSession | null>(null);

	useEffect(() => {
		if (!session) return;
		let isRunning = true;
		void runDictation(context, session).then(() => {
			isRunning = false;
			setSession(current => (current === session ? null : current));
		});
		return () => {
			if (isRunning) session.abort();
		};
	}, [context, session]);

	async function startDictation() {
		const preparedSession = await prepareDictation(context);
		setSession(current => current ?? preparedSession);
	}

	return {
		isListening: session !== null,
		toggleDictation: () => (session ? session.stop() : void startDictation()),
		cancelDictation: () => setSession(null),
	};
}
