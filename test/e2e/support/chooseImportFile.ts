import type { Page } from '@playwright/test';

type ImportFile = string | { name: string; text: string };

/** Taps `buttonName` and answers the browser's file chooser with a path or with a file's contents. */
export async function chooseImportFile(page: Page, file: ImportFile, buttonName = 'Choose a file'): Promise<void> {
	const fileChooser = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: buttonName }).tap();
	const files =
		typeof file === 'string' ? file : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.text) };
	await (await fileChooser).setFiles(files);
}
