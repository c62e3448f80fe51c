import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DelegateRow } from '@/components/deck/DelegateRow';
import { LocationRow } from '@/components/location/LocationRow';
import { RemindRow } from '@/components/reminders/RemindRow';
import { NoteLinks } from '@/components/today/NoteLinks';
import { SplitSheet } from '@/components/today/SplitSheet';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAppContext } from '@/hooks/useAppContext';
import type { CardForm, FieldProps } from '@/hooks/useCardForm';
import { useTheme } from '@/hooks/useTheme';
import { setStepDone } from '@/services/cards/steps';
import { SHAPES } from '@/styles/shapes';
import { RADII, SPACING } from '@/styles/tokens';
import type { Card, Step } from '@/types/card';

import { CardStatusRows } from './CardStatusRows';
import { DateRows } from './DateRows';
import { EstimateRow } from './EstimateRow';
import { LabelRow } from './LabelRow';
import { PriorityBar } from './PriorityBar';
import { RepeatRow } from './RepeatRow';
import { StepList } from './StepList';
import { TextFields } from './TextFields';

const REMINDER_FIELD_NAMES = [
	'plannedDate',
	'plannedTime',
	'dueAt',
	'isDueAllDay',
	'reminderOffsets',
	'repeatsReminder',
	'ignoresClosingTime',
] as const;

/** Shows the reminders that the form's values would give, also before they are saved. */
function FormRemindRow({ card, control, onChange }: FieldProps & { card: Card }) {
	const values = useWatch({ control, name: REMINDER_FIELD_NAMES });
	const fields = Object.fromEntries(REMINDER_FIELD_NAMES.map((name, index) => [name, values[index]]));
	return <RemindRow card={{ ...card, ...fields }} onChange={onChange} />;
}

interface EditorFieldsProps {
	card: Card;
	steps: readonly Step[];
	cardForm: CardForm;
}

export function EditorFields({ card, steps, cardForm }: EditorFieldsProps) {
	const { colors } = useTheme();
	const context = useAppContext();
	const { form, saveForm, changeFields } = cardForm;
	const fieldProps = { control: form.control, onChange: changeFields };
	const [isSplitting, setIsSplitting] = useState(false);
	const isOpen = card.status === 'open';

	async function openSplitSheet() {
		if ((await saveForm()) === 'saved') setIsSplitting(true);
	}

	async function checkStep(stepId: string, isDone: boolean) {
		// A step that was just typed must be stored before it can be checked.
		if ((await saveForm()) !== 'cancelled') await setStepDone(context, card.id, stepId, isDone);
	}

	return (
		<ScreenScrollView>
			<CardStatusRows card={card} saveForm={saveForm} />
			<View style={[styles.card, { backgroundColor: colors.card }]}>
				<TextFields control={form.control} card={card} />
				<StepList
					form={form}
					storedSteps={steps}
					onCheck={(stepId, isDone) => void checkStep(stepId, isDone)}
					onSplit={isOpen ? () => void openSplitSheet() : undefined}
				/>
			</View>
			<NoteLinks notes={card.notes} />
			<PriorityBar {...fieldProps} />
			<Section>
				<DateRows {...fieldProps} />
				{isOpen && <FormRemindRow card={card} {...fieldProps} />}
				<EstimateRow {...fieldProps} />
				{isOpen && <RepeatRow card={card} saveForm={saveForm} />}
				{isOpen && <LocationRow card={card} />}
				<DelegateRow card={card} />
				<LabelRow name="tags" {...fieldProps} />
				<LabelRow name="people" {...fieldProps} />
			</Section>
			{isSplitting && <SplitSheet card={card} onClose={() => setIsSplitting(false)} />}
		</ScreenScrollView>
	);
}

const styles = StyleSheet.create({
	card: {
		...SHAPES.segment,
		borderBottomRightRadius: RADII.outer,
		paddingTop: SPACING.groupGap,
		paddingBottom: SPACING.segmentGap,
	},
});
