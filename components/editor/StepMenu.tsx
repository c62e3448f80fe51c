import { ChoiceDialog, type DialogChoice } from '@/components/ui/Dialog';
import { useTranslator } from '@/hooks/useTranslator';
import type { StepDraft } from '@/lib/editor/cardFormValues';

import type { StepHandlers } from './StepInputRow';

type StepCommand = 'moveUp' | 'moveDown' | 'delete';

interface StepMenuProps {
	step: StepDraft;
	steps: readonly StepDraft[];
	handlers: StepHandlers;
	onClose: () => void;
}

/** Deletes a step, or reorders it without a drag. */
export function StepMenu({ step, steps, handlers, onClose }: StepMenuProps) {
	const t = useTranslator();
	const index = steps.indexOf(step);
	const choices: DialogChoice<StepCommand>[] = [];
	if (index > 0) choices.push({ value: 'moveUp', icon: 'arrow-up', label: t('editor.steps.moveUp') });
	if (index < steps.length - 1) {
		choices.push({ value: 'moveDown', icon: 'arrow-down', label: t('editor.steps.moveDown') });
	}
	choices.push({ value: 'delete', icon: 'trash', color: 'actionDelete', label: t('editor.steps.delete') });

	function runCommand(command: StepCommand) {
		onClose();
		if (command === 'delete') handlers.remove(step.id);
		else handlers.move(step.id, command === 'moveUp' ? index - 1 : index + 1);
	}

	return (
		<ChoiceDialog
			title={step.text.trim() || t('editor.steps.blank')}
			choices={choices}
			onSelect={runCommand}
			onClose={onClose}
		/>
	);
}
