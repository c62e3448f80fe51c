import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberWheelSheet } from '@/components/ui/NumberWheelSheet';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import {
	MAX_BUDGET_MIN,
	MAX_CLOSING_TIME,
	MAX_DAY_START_TIME,
	MAX_DEAL_SIZE,
	MIN_BUDGET_MIN,
	MIN_CLOSING_TIME,
	MIN_DEAL_SIZE,
} from '@/config/limits';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useClosingTimeFormatter } from '@/hooks/useClosingTimeFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import { listDurations, listNumbers } from '@/lib/format/wheelValues';
import { updateSettings } from '@/services/settings/updateSettings';
import { selectSettings } from '@/store/selectors';
import { SPACING } from '@/styles/tokens';
import type { LocalTime } from '@/types/dates';
import type { Settings } from '@/types/settings';

const DEAL_SIZE_CHOICES = listNumbers(MIN_DEAL_SIZE, MAX_DEAL_SIZE).map(value => ({ value, label: String(value) }));
const BUDGET_MINUTES = listDurations(MIN_BUDGET_MIN, MAX_BUDGET_MIN);
const SUGGESTED_BUDGET_MIN = 90;
const CLOSING_MINUTES = listNumbers(toMinuteOfDay(MIN_CLOSING_TIME), toMinuteOfDay(MAX_CLOSING_TIME), 15);
const DAY_START_MINUTES = listNumbers(0, toMinuteOfDay(MAX_DAY_START_TIME), 30);

export function DailyHandSection() {
	const t = useTranslator();
	const { formatDuration, formatTime } = useFormatter();
	const formatClosingTime = useClosingTimeFormatter();
	const context = useAppContext();
	const settings = useAppStore(selectSettings);
	const [openSheet, setOpenSheet] = useState<'budget' | 'closingTime' | 'dayStartTime' | null>(null);

	const formatDayStart = (time: LocalTime) => (time === '00:00' ? t('today.dayStart.midnight') : formatTime(time));

	function saveSettings(changes: Partial<Settings>) {
		setOpenSheet(null);
		void updateSettings(context, changes);
	}

	return (
		<Section title={t('shell.settings.dailyHand')}>
			<Row icon="clone" label={t('shell.settings.dealSize')} />
			<View style={styles.dealSize}>
				<SegmentedChoice
					label={t('shell.settings.dealSize')}
					choices={DEAL_SIZE_CHOICES}
					value={settings.dealSize}
					onSelect={dealSize => saveSettings({ dealSize })}
				/>
			</View>
			<Row
				icon="hourglass-half"
				label={t('shell.settings.budget')}
				value={settings.budgetMin === null ? t('shell.settings.noBudget') : formatDuration(settings.budgetMin)}
				onPress={() => setOpenSheet('budget')}
			/>
			<Row
				icon="moon"
				label={t('shell.settings.closingTime')}
				value={formatClosingTime(settings.closingTime)}
				onPress={() => setOpenSheet('closingTime')}
			/>
			<Row
				icon="cloud-sun"
				label={t('today.dayStart.title')}
				value={formatDayStart(settings.dayStartTime)}
				onPress={() => setOpenSheet('dayStartTime')}
			/>
			<SwitchRow
				icon="arrow-trend-down"
				label={t('shell.settings.decay')}
				value={settings.decayOn}
				onChange={decayOn => saveSettings({ decayOn })}
			/>
			<SwitchRow
				icon="list-check"
				label={t('shell.settings.autoComplete')}
				value={settings.autoCompleteSteps}
				onChange={autoCompleteSteps => saveSettings({ autoCompleteSteps })}
			/>
			{openSheet === 'budget' && (
				<NumberWheelSheet
					title={t('shell.settings.budget')}
					message={t('shell.settings.budgetMessage', { duration: formatDuration(DEFAULT_ESTIMATE_MIN) })}
					values={BUDGET_MINUTES}
					initialValue={settings.budgetMin ?? SUGGESTED_BUDGET_MIN}
					formatValue={formatDuration}
					clearLabel={t('shell.settings.noBudget')}
					onClear={settings.budgetMin === null ? undefined : () => saveSettings({ budgetMin: null })}
					onConfirm={budgetMin => saveSettings({ budgetMin })}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{openSheet === 'closingTime' && (
				<NumberWheelSheet
					title={t('shell.settings.closingTime')}
					message={t('shell.onboarding.closingMessage')}
					color="actionSnooze"
					values={CLOSING_MINUTES}
					initialValue={toMinuteOfDay(settings.closingTime)}
					formatValue={minuteOfDay => formatClosingTime(fromMinuteOfDay(minuteOfDay))}
					onConfirm={minuteOfDay => saveSettings({ closingTime: fromMinuteOfDay(minuteOfDay) })}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{openSheet === 'dayStartTime' && (
				<NumberWheelSheet
					title={t('today.dayStart.title')}
					message={t('today.dayStart.message')}
					values={DAY_START_MINUTES}
					initialValue={toMinuteOfDay(settings.dayStartTime)}
					formatValue={minuteOfDay => formatDayStart(fromMinuteOfDay(minuteOfDay))}
					onConfirm={minuteOfDay => saveSettings({ dayStartTime: fromMinuteOfDay(minuteOfDay) })}
					onClose={() => setOpenSheet(null)}
				/>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	dealSize: { marginBottom: SPACING.segmentGap },
});
