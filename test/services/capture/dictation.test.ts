import { prepareDictation, runDictation } from '@/services/capture/dictation';
import { getDrafts, updateDraft } from '@/services/capture/drafts';
import { startTestApp } from '@/test/support/startTestApp';

async function startListening(text) {
	const app = await startTestApp();
	updateDraft(app.context, { text });
	void runDictation(app.context, await prepareDictation(app.context));
	return app;
}

test('the transcript follows the typed text', async () => {
	const app = await startListening('Call Kim');
	app.fakes.speechRecognizer.emitTranscript('tomorrow');
	app.fakes.speechRecognizer.emitTranscript('tomorrow at three');
	expect(getDrafts(app.context).current.text).toBe('Call Kim tomorrow at three');
});

test('a late transcript does not overwrite an edit', async () => {
	const app = await startListening('');
	updateDraft(app.context, { text: 'stamps' });
	app.fakes.speechRecognizer.emitTranscript('milk');
	expect(getDrafts(app.context).current.text).toBe('stamps');
});

test('the microphone is not requested when on-device recognition is unavailable', async () => {
	const app = await startTestApp();
	app.fakes.speechRecognizer.isAvailable = false;
	expect(await prepareDictation(app.context)).toBeNull();
	expect(app.fakes.permissions.promptedNames).not.toContain('microphone');
	expect(app.state.toast.message).toMatch(/offline/);
});
