import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate } from '@/lib/cards/deadline';
import { previewDeadline } from '@/lib/editor/previewDeadline';
import { listNumbers } from '@/lib/format/wheelValues';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import {
	buildPattern,
	createRuleForm,
	listUpcomingDates,
	type RuleForm,
	updateRuleForm,
} from '@/lib/recurrence/ruleForm';
import type { SeriesDefinition } from '@/lib/series/listSeries';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import { FREQUENCIES, type RecurrencePattern } from '@/types/recurrence';

import { DayFields } from './DayFields';
import { EndFields } from './EndFields';
import { DateRow, NumberRow } from './FormRows';
import { RulePreview } from './RulePreview';
import { LeadDaysRow, PauseRow } from './TimingFields';

const INTERVALS = listNumbers(1, 365);
const PREVIEW_DATE_COUNT = 4;

interface RecurrenceBuilderProps {
	card: Card;
	/** Undefined for a card that does not repeat yet. */
	series: SeriesDefinition | undefined;
	/** Receives null when the user removes the rule. */
	onConfirm: (pattern: RecurrencePattern | null) => void;
	/** Replaces `onConfirm` when only the pause has changed. Null ends the pause. */
	onPause: (until: LocalDate | null) => void;
	onClose: () => void;
}

/** A full screen that edits a pattern. It writes nothing itself. */
export function RecurrenceBuilder({ card, series, onConfirm, onPause, onClose }: RecurrenceBuilderProps) {
	const t = useTranslator();
	const { today } = useFormatter();
	const [initialForm] = useState(() =>
		createRuleForm(series?.rule ?? null, { plannedDate: card.plannedDate, dueDate: getDueDate(card) }, today),
	);
	const [form, setForm] = useState(initialForm);
	const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
	const [isEditingEnd, setIsEditingEnd] = useState(false);

	function updateForm(changes: Partial<RuleForm>, isEndChange = false) {
		setForm(current => updateRuleForm(current, changes, today));
		setIsEditingEnd(isEndChange);
	}

	const editedPattern = buildPattern(form);
	const upcomingDates = listUpcomingDates(editedPattern, today, PREVIEW_DATE_COUNT);
	const [firstDate] = upcomingDates;
	const templateCard = series?.template ?? card;
	const hasDeadline = templateCard.dueAt !== null;

	function confirmForm() {
		const previousPattern = buildPattern({ ...initialForm, pausedUntil: form.pausedUntil });
		if (series && JSON.stringify(editedPattern) === JSON.stringify(previousPattern)) onPause(form.pausedUntil);
		else onConfirm(editedPattern);
	}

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
						minimumDate={form.isCompletionBased ? today : undefined}
						onChange={startDate => updateForm({ startDate })}
					/>
					<SwitchRow
						icon="check"
						label={t('recurrence.builder.completionBased')}
						value={form.isCompletionBased}
						onChange={isCompletionBased => updateForm({ isCompletionBased })}
					/>
					<LeadDaysRow form={form} hasDeadline={hasDeadline} onChange={updateForm} />
					{series && <PauseRow form={form} onChange={updateForm} />}
				</Section>
				{!form.isCompletionBased && <DayFields form={form} onChange={updateForm} />}
				<EndFields form={form} onChange={changes => updateForm(changes, true)} />
			</ScrollView>
			<RulePreview
				pattern={editedPattern}
				dates={upcomingDates}
				deadline={hasDeadline && firstDate ? previewDeadline(templateCard, editedPattern, firstDate, today) : null}
				error={error}
			/>
			<SegmentBar roundEdge="bottom">
				{series && (
					<ActionButton
						label={t('recurrence.builder.remove')}
						variant="outline"
						color="textMuted"
						onPress={() => setIsConfirmingEnd(true)}
					/>
				)}
				<ActionButton label={t('recurrence.builder.confirm')} disabledReason={error} onPress={confirmForm} />
			</SegmentBar>
			{isConfirmingEnd && (
				<ConfirmDialog
					title={t('recurrence.builder.removeTitle')}
					message={t('recurrence.builder.removeMessage')}
					confirmLabel={t('recurrence.builder.removeConfirm')}
					color="actionDelete"
					onConfirm={() => onConfirm(null)}
					onClose={() => setIsConfirmingEnd(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.groupGap },
});
