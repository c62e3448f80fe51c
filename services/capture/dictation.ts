import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import { selectLocale } from '@/store/selectors';
import type { SpeechOutcome, SpeechSession } from '@/types/adapters/capture';

import { getDrafts, updateDraft } from './drafts';

function reportOutcome(context: AppContext, outcome: SpeechOutcome): void {
	if (outcome !== 'completed') showToast(context, { tone: 'info', message: i18n.t(`capture.speech.${outcome}`) });
}

/** Resolves to null, after a toast that says why, if the phone cannot listen on the device or may not. */
export async function prepareDictation(context: AppContext): Promise<SpeechSession | null> {
	const locale = selectLocale(context.store.getState());
	const session = await context.adapters.speechRecognizer.createSession(locale).catch(() => null);
	if (session && (await requestPermission(context, 'microphone'))) return session;
	reportOutcome(context, session ? 'denied' : 'unavailable');
	return null;
}

/** Appends the live transcript to the current draft, and resolves when listening ends. */
export async function runDictation(context: AppContext, session: SpeechSession): Promise<void> {
	const { text, source } = getDrafts(context).current;
	const prefix = /\S$/.test(text) ? `${text} ` : text;
	let expectedText = text;

	const outcome = await session
		.start(transcript => {
			// Once the user has typed over the draft or added it, a late transcript must not bring it back.
			if (getDrafts(context).current.text !== expectedText) return session.abort();
			expectedText = prefix + transcript;
			updateDraft(context, { text: expectedText, source: source === 'typed' ? 'voice' : source });
		})
		.catch((): SpeechOutcome => 'failed');
	reportOutcome(context, outcome);
}
