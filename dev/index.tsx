import { AppRoot } from '@/AppRoot';
import { i18n } from '@/locales/i18n';
import { registerRootComponent } from 'expo';

import { createPreview } from './createPreview';
import { emulateTouchDrag } from './emulateTouchDrag';
import { PreviewPage } from './panel/PreviewPage';

const MIN_PANEL_WINDOW_WIDTH = 800;

async function launchApp(): Promise<void> {
	document.documentElement.classList.toggle('framed', window.parent !== window);
	// The browser chooses between the Chinese and Japanese forms of a character by the document's language.
	i18n.on('languageChanged', language => (document.documentElement.lang = language));

	emulateTouchDrag();

	const preview = createPreview();
	window.preview = preview;
	await window.parent.prepareLaunch?.();
	registerRootComponent(() => <AppRoot adapters={preview.fakes} />);
}

// PreviewPage loads this same entry point in a phone-sized iframe.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) registerRootComponent(PreviewPage);
else void launchApp();
