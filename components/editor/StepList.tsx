import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_STEP_COUNT } from '@/config/limits';
import { useAdapters } from '@/hooks/useAdapters';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardFormValues, StepDraft } from '@/lib/editor/cardFormValues';
import { moveStep, setStepText } from '@/lib/editor/stepDrafts';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Step } from '@/types/card';

import { StepInputRow, type StepHandlers } from './StepInputRow';
import { StepMenu } from './StepMenu';
import { useStepDragState } from './useStepDrag';

/** Each row is a native input, so a long list opens collapsed. */
const COLLAPSED_STEP_COUNT = 20;

interface ListButtonProps {
	icon: IconName;
	label: string;
	disabledReason?: string | null;
	onPress: () => void;
}

function ListButton({ icon, ...props }: ListButtonProps) {
	return (
		<Touchable style={styles.button} {...props}>
			<View style={styles.buttonIcon}>
				<Icon name={icon} size={16} color="cardTextMuted" />
			</View>
			<Text color="cardTextMuted" style={styles.buttonText}>
				{props.disabledReason ?? props.label}
			</Text>
		</Touchable>
	);
}

interface StepListProps {
	form: UseFormReturn<CardFormValues>;
	/** The source of the checks. */
	storedSteps: readonly Step[];
	onCheck: (stepId: string, isDone: boolean) => void;
	onSplit?: () => void;
}

export function StepList({ form, storedSteps, onCheck, onSplit }: StepListProps) {
	const t = useTranslator();
	const { haptics, idGenerator } = useAdapters();
	const steps = useWatch({ control: form.control, name: 'steps' });
	const dragState = useStepDragState();
	const [isExpanded, setIsExpanded] = useState(false);
	const [newStepId, setNewStepId] = useState<string | null>(null);
	const [menuStepId, setMenuStepId] = useState<string | null>(null);

	const showsAllSteps = isExpanded || steps.length <= COLLAPSED_STEP_COUNT;
	const visibleSteps = showsAllSteps ? steps : steps.slice(0, COLLAPSED_STEP_COUNT);
	const serializedIds = JSON.stringify(visibleSteps.map(step => step.id));
	const stepIds = useMemo((): string[] => JSON.parse(serializedIds), [serializedIds]);
	const doneIds = new Set(storedSteps.filter(step => step.done).map(step => step.id));
	const menuStep = steps.find(step => step.id === menuStepId);

	const handlers = useMemo((): StepHandlers => {
		function updateSteps(stepId: string, update: (current: StepDraft[], index: number) => StepDraft[]) {
			const current = form.getValues('steps');
			const index = current.findIndex(step => step.id === stepId);
			if (index !== -1) form.setValue('steps', update(current, index));
		}

		function createFocusedId(): string {
			const stepId = idGenerator.createId();
			setNewStepId(stepId);
			setIsExpanded(true);
			return stepId;
		}

		return {
			changeText: (stepId, text) => updateSteps(stepId, (all, index) => setStepText(all, index, text, createFocusedId)),
			remove: stepId => updateSteps(stepId, (all, index) => all.toSpliced(index, 1)),
			move(stepId, toIndex) {
				haptics.play('impact');
				updateSteps(stepId, (all, index) => moveStep(all, index, toIndex));
			},
			check: onCheck,
			openMenu: setMenuStepId,
		};
	}, [form, haptics, idGenerator, onCheck]);

	function addStep() {
		const id = idGenerator.createId();
		setNewStepId(id);
		setIsExpanded(true);
		form.setValue('steps', [...form.getValues('steps'), { id, text: '' }]);
	}

	const isAtLimit = steps.length >= MAX_STEP_COUNT;
	const limitMessage = t('errors.validation.tooManySteps', { limit: MAX_STEP_COUNT });
	return (
		<View>
			{visibleSteps.map(({ id, text }) => (
				<StepInputRow
					key={id}
					stepId={id}
					stepIds={stepIds}
					text={text}
					isDone={doneIds.has(id)}
					shouldFocus={id === newStepId}
					handlers={handlers}
					{...dragState}
				/>
			))}
			{showsAllSteps ? (
				<View style={styles.buttonRow}>
					<ListButton
						icon="plus"
						label={t('editor.steps.add')}
						disabledReason={isAtLimit ? limitMessage : null}
						onPress={addStep}
					/>
					{onSplit && !isAtLimit && <ListButton icon="scissors" label={t('today.split')} onPress={onSplit} />}
				</View>
			) : (
				<ListButton
					icon="chevron-down"
					label={t('editor.steps.showAll', { count: steps.length })}
					onPress={() => setIsExpanded(true)}
				/>
			)}
			{menuStep && <StepMenu step={menuStep} steps={steps} handlers={handlers} onClose={() => setMenuStepId(null)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	buttonRow: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: SPACING.screenMargin },
	button: {
		flexShrink: 1,
		minHeight: SIZES.touchTarget,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: 5,
	},
	buttonIcon: { width: SIZES.touchTarget, alignItems: 'center' },
	buttonText: { flexShrink: 1 },
});
