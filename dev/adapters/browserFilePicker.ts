import type { FilePicker, PickedFile } from '@/types/adapters/import';

function toPickedFile(file: File): PickedFile {
	return {
		name: file.name,
		byteCount: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
		// The browser reads the file where it is, so there is no copy to delete.
		release: () => {},
	};
}

/** Opens the browser's file chooser. */
export const browserFilePicker: FilePicker = {
	pickFile: () =>
		new Promise(resolve => {
			const input = document.createElement('input');
			input.type = 'file';
			input.addEventListener('change', () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null));
			input.addEventListener('cancel', () => resolve(null));
			input.click();
		}),
};
