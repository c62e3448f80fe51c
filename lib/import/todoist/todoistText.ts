import * as v from 'valibot';

import { hashText } from '../createIdFactory';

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

/** What browsers and file managers append to the name of a second file: `(1)`, `- Copy (2)`, `的副本`. */
const COPY_SUFFIX_PATTERN = /( ?\(\d\d?\)| - (copy|副本)|的副本( \d\d?)?)+$/i;
/** `Home 2` and `Home copy` are the names of a second download on iOS and macOS, but may also be a project's own. */
const AMBIGUOUS_COPY_SUFFIX_PATTERN = /([ -]\d\d?| copy)+$/i;

/** Only the name of an export says which project it holds. A backup adds the project's id: `Home [2203306141].csv`. */
export function getProjectName(fileName: string): string {
	return fileName
		.normalize('NFC')
		.replace(/(\.(csv|tsv|txt))+$/i, '')
		.replace(COPY_SUFFIX_PATTERN, '')
		.replace(/ \[\w{6,}\]$/, '')
		.trim();
}

/** Returns the name of the project of which `projectName` may be a second download, or else `projectName`. */
export function getOriginalProjectName(projectName: string): string {
	return getProjectName(projectName.replace(AMBIGUOUS_COPY_SUFFIX_PATTERN, ''));
}

/** Returns the ending of the card ids of a project. */
export function getProjectIdSuffix(projectName: string): string {
	return `-${hashText(projectName.toLowerCase())}`;
}
