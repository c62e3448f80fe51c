import { redirectSystemPath } from '@/app/+native-intent';
import { useState } from 'react';

import type { Preview } from '../createPreview';
import { PanelButton, PanelCheckbox, PanelSection, PanelTextField } from './PanelControls';

const WORD_INTERVAL_MS = 220;

/** `router` is that of the iframe. This page has its own copy of expo-router, in which no navigator is mounted. */
export function CaptureControls({ fakes, router }: Pick<Preview, 'fakes' | 'router'>) {
	const { speechRecognizer, sharedTextReceiver } = fakes;
	const [text, setText] = useState('Call the dentist tomorrow at half past four');

	/** Routes `url` as the phone does for a link that arrives while the app is running. */
	function openLink(url: string): void {
		const path = redirectSystemPath({ path: url, initial: false });
		if (path) router.navigate(path);
	}

	async function dictateText() {
		let transcript = '';
		for (const word of text.match(/[\w']+\s*|[^]/g) ?? []) {
			transcript += word;
			speechRecognizer.emitTranscript(transcript);
			await new Promise(resolve => setTimeout(resolve, WORD_INTERVAL_MS));
		}
		speechRecognizer.endSession();
	}

	return (
		<PanelSection title="Capture">
			<PanelTextField label="Text to send" value={text} onChange={setText} />
			{speechRecognizer.isListening ? (
				<PanelButton label="Say it" onPress={dictateText} />
			) : (
				<p>Tap the microphone in quick add to say it.</p>
			)}
			<PanelButton label="Share it" onPress={() => sharedTextReceiver.shareText(text)} />
			<PanelButton label="handful://add" onPress={() => openLink(`handful://add?text=${encodeURIComponent(text)}`)} />
			<PanelButton label="handful://count" onPress={() => openLink('handful://count')} />
			<PanelButton label="handful://finish" onPress={() => openLink('handful://finish')} />
			<PanelCheckbox
				label="On-device speech is available"
				value={speechRecognizer.isAvailable}
				onChange={isAvailable => Object.assign(speechRecognizer, { isAvailable })}
			/>
		</PanelSection>
	);
}
