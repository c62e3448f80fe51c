import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { buildPattern, createRuleForm, listUpcomingDates, type RuleForm } from '@/lib/recurrence/ruleForm';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import { FREQUENCIES, type RecurrencePattern } from '@/types/recurrence';

import { DayFields } from './DayFields';
import { EndFields } from './EndFields';
import { DateRow, NumberRow } from './FormRows';
import { RulePreview } from './RulePreview';

const INTERVALS = listNumbers(1, 365);
const PREVIEW_DATE_COUNT = 4;

interface RecurrenceBuilderProps {
	/** Null for a card that does not repeat yet. */
	pattern: RecurrencePattern | null;
	/** The start of a new rule: the card's planned date, else its due date, else today. */
	defaultStartDate: LocalDate;
	/** Receives null when the user removes the rule. */
	onConfirm: (pattern: RecurrencePattern | null) => void;
	onClose: () => void;
}

/** A full screen that edits a pattern. It writes nothing itself. */
export function RecurrenceBuilder({ pattern, defaultStartDate, onConfirm, onClose }: RecurrenceBuilderProps) {
	const t = useTranslator();
	const { today } = useFormatter();
	const [form, setForm] = useState(() => createRuleForm(pattern, defaultStartDate));
	const [isEditingEnd, setIsEditingEnd] = useState(false);

	function updateForm(changes: Partial<RuleForm>, isEndChange = false) {
		setForm(current => ({ ...current, ...changes }));
		setIsEditingEnd(isEndChange);
	}

	const editedPattern = buildPattern(form);
	const upcomingDates = listUpcomingDates(editedPattern, today, PREVIEW_DATE_COUNT);

	// An end adds a row at the bottom and lengthens the preview, which would otherwise cover that row.
	const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
	function revealEndRow() {
		if (isEditingEnd) scrollRef.current?.scrollToEnd({ animated: false });
	}

	function getError(): string | null {
		if (form.freq === 'lunarYearly' && !findLunarDate(form.startDate)) return t('recurrence.builder.outsideLunarRange');
		return upcomingDates.length === 0 ? t('recurrence.builder.noDates') : null;
	}
	const error = getError();

	return (
		<Screen>
			<BackHeader title={t('recurrence.builder.title')} onBack={onClose} />
			<ScrollView
				ref={scrollRef}
				onContentSizeChange={revealEndRow}
				onLayout={revealEndRow}
				indicatorStyle="white"
				contentContainerStyle={styles.fields}
			>
				<SegmentedChoice
					label={t('recurrence.builder.frequency')}
					choices={FREQUENCIES.map(value => ({ value, label: t(`recurrence.builder.frequencies.${value}`) }))}
					value={form.freq}
					onSelect={freq => updateForm({ freq })}
				/>
				<Section>
					<NumberRow
						icon="repeat"
						label={t('recurrence.builder.interval')}
						values={INTERVALS}
						value={form.interval}
						formatValue={count => t(`recurrence.duration.${form.freq}`, { count })}
						onChange={interval => updateForm({ interval })}
					/>
					<DateRow
						icon="calendar"
						label={t('recurrence.builder.startDate')}
						value={form.startDate}
						onChange={startDate => updateForm({ startDate })}
					/>
					<SwitchRow
						icon="check"
						label={t('recurrence.builder.completionBased')}
						value={form.isCompletionBased}
						onChange={isCompletionBased => updateForm({ isCompletionBased })}
					/>
				</Section>
				{!form.isCompletionBased && <DayFields form={form} onChange={updateForm} />}
				<EndFields form={form} onChange={changes => updateForm(changes, true)} />
			</ScrollView>
			<RulePreview pattern={editedPattern} dates={upcomingDates} error={error} />
			<SegmentBar roundEdge="bottom">
				{pattern && (
					<ActionButton
						label={t('recurrence.builder.remove')}
						variant="outline"
						color="textMuted"
						onPress={() => onConfirm(null)}
					/>
				)}
				<ActionButton
					label={t('recurrence.builder.confirm')}
					disabledReason={error}
					onPress={() => onConfirm(editedPattern)}
				/>
			</SegmentBar>
		</Screen>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.groupGap },
});
