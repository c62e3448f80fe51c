import * as v from 'valibot';

/** A label follows white space, which sets it apart from an email address. */
const LABEL_PATTERN = /(^|\s)@([^\s@]+)/g;
const MARKDOWN_LINK_PATTERN = /\[([^[\]]+)\]\((https?:\/\/[^\s()]+)\)/g;
const ATTACHMENT_PATTERN = /\[\[file (\{[^\n]{0,10000}?\})\]\]/g;

const attachmentSchema = v.object({ file_name: v.nullish(v.string()), file_url: v.string() });

interface TodoistContent {
	title: string;
	labels: string[];
	/** The addresses of the title's Markdown links. */
	urls: string[];
}

export function splitContent(content: string): TodoistContent {
	const labels: string[] = [];
	const urls: string[] = [];
	const title = content
		// This prefix marks a task that cannot be completed.
		.replace(/^\* /, '')
		.replace(MARKDOWN_LINK_PATTERN, (_match, text: string, url: string) => {
			urls.push(url);
			return text;
		})
		.replace(LABEL_PATTERN, (_match, _space, label: string) => {
			labels.push(label);
			return '';
		})
		.trim();
	return { title: title || content, labels, urls };
}

/** Returns the file's name and address, or `json` itself when it does not have them. */
function describeAttachment(json: string): string {
	try {
		const attachment = v.parse(attachmentSchema, JSON.parse(json));
		return `${attachment.file_name ?? ''} ${attachment.file_url}`.trim();
	} catch {
		return json;
	}
}

export function splitComment(content: string): { text: string; attachments: string[] } {
	const attachments = [...content.matchAll(ATTACHMENT_PATTERN)].map(([, json = '']) => describeAttachment(json));
	return { text: content.replace(ATTACHMENT_PATTERN, '').trim(), attachments };
}

/** Todoist writes a person as `Name (12345)`. */
export function getPersonName(cell: string): string {
	return cell.replace(/ ?\(\d+\)$/, '');
}

/**
 * Only the name of an export says which project it holds. A backup's files add the project's id, as in
 * `Home [2203306141].csv`, and a second download adds a counter, as in `Home (1).csv`.
 */
export function getProjectName(fileName: string): string {
	return fileName
		.normalize('NFC')
		.replace(/(\.(csv|tsv|txt))+$/i, '')
		.replace(/ ?\(\d\d?\)$/, '')
		.replace(/ \[\w{6,}\]$/, '')
		.trim();
}
