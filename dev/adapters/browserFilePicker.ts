import type { FilePicker, PickedFile } from '@/types/adapters/import';

function toPickedFile(file: File): PickedFile {
	return {
		name: file.name,
		byteCount: file.size,
		readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
		// The browser reads the file where it is, so there is no copy to delete.
		release: () => {},
	};
}

function openFileChooser(isMultiple: boolean): Promise<PickedFile[]> {
	return new Promise(resolve => {
		const input = document.createElement('input');
		input.type = 'file';
		input.multiple = isMultiple;
		input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
		input.addEventListener('cancel', () => resolve([]));
		input.click();
	});
}

export const browserFilePicker: FilePicker = {
	pickFile: async () => (await openFileChooser(false))[0] ?? null,
	pickFiles: () => openFileChooser(true),
};
