import type { split as english } from '../en/split';

export const split: typeof english = {
	title: '拆分成步骤',
	preview: '从标题和备注拆出，可以先修改。',
	nothingToCut: '没有可拆的内容，请直接输入。',
	removeStep: '移除步骤 {{number}}',
	placeholder: '先做一小步',
	confirm_one: '添加 {{count}} 个步骤',
	confirm_other: '添加 {{count}} 个步骤',
	confirmEmpty: '添加这些步骤',
	needsStep: '请先输入一个步骤。',
	discardTitle: '放弃这些步骤？',
};
