import type { CoreFakes } from '@/test/fakes/core/createCoreFakes';

import { FakeClipboard } from './FakeClipboard';
import { FakeSharedTextReceiver } from './FakeSharedTextReceiver';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';

export function createCaptureFakes(core: CoreFakes) {
	return {
		speechRecognizer: new FakeSpeechRecognizer(),
		sharedTextReceiver: new FakeSharedTextReceiver(),
		clipboard: new FakeClipboard(),
	};
}
