import type { Page } from '@playwright/test';

interface TextFile {
	name: string;
	text: string;
}

/** Taps `buttonName` and answers the browser's file chooser with a path, or with the contents of one or more files. */
export async function chooseImportFile(
	page: Page,
	file: string | TextFile | TextFile[],
	buttonName = 'Choose a file',
): Promise<void> {
	const fileChooser = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: buttonName }).tap();
	const toPayload = ({ name, text }: TextFile) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
	await (await fileChooser).setFiles(typeof file === 'string' ? file : [file].flat().map(toPayload));
}
