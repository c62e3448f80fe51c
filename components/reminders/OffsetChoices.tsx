import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { WheelPicker } from '@/components/ui/WheelPicker';
import { MAX_REMINDER_OFFSET_COUNT } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import {
	describeOffsetLength,
	describeReminderOffset,
	MINUTES_BY_UNIT,
	OFFSET_UNITS,
	type OffsetUnit,
} from '@/lib/reminders/reminderOffsets';
import { SPACING } from '@/styles/tokens';

const { hour: HOUR, day: DAY, week: WEEK } = MINUTES_BY_UNIT;
const TIMED_PRESETS = [0, 10, HOUR, DAY, WEEK];
const UNTIMED_PRESETS = [0, DAY, 2 * DAY, 3 * DAY, WEEK];
const COLUMN_COUNT = 3;
const MAX_COUNT_BY_UNIT: Record<OffsetUnit, number> = { minute: 90, hour: 48, day: 60, week: 26 };

function OffsetWheelSheet({ onConfirm, onClose }: { onConfirm: (offsetMin: number) => void; onClose: () => void }) {
	const t = useTranslator();
	const [unit, setUnit] = useState<OffsetUnit>('hour');
	const [selectedCount, setSelectedCount] = useState(2);
	const count = Math.min(selectedCount, MAX_COUNT_BY_UNIT[unit]);
	return (
		<PickerSheet
			title={t('reminders.remind.otherTitle')}
			color="actionFocus"
			confirmLabel={t('reminders.remind.add')}
			onConfirm={() => onConfirm(count * MINUTES_BY_UNIT[unit])}
			onClose={onClose}
		>
			<SegmentBar>
				<WheelPicker
					label={t('reminders.offset.count')}
					values={listNumbers(1, MAX_COUNT_BY_UNIT[unit])}
					value={count}
					formatValue={String}
					onChange={setSelectedCount}
				/>
				<WheelPicker
					label={t('reminders.offset.unit')}
					values={OFFSET_UNITS}
					value={unit}
					formatValue={value => t(`reminders.offset.units.${value}`)}
					onChange={setUnit}
				/>
			</SegmentBar>
		</PickerSheet>
	);
}

interface OffsetChoicesProps {
	/** Null is the default reminders. */
	offsets: number[] | null;
	/** True when the offsets count back from a date without a time. */
	isUntimed: boolean;
	onChange: (offsets: number[] | null) => void;
}

/** Default, None, or up to `MAX_REMINDER_OFFSET_COUNT` offsets from the presets and a wheel. */
export function OffsetChoices({ offsets, isUntimed, onChange }: OffsetChoicesProps) {
	const t = useTranslator();
	const [isWheelOpen, setIsWheelOpen] = useState(false);
	const selected = offsets ?? [];
	const presets = isUntimed ? UNTIMED_PRESETS : TIMED_PRESETS;
	const otherOffsets = selected.filter(offsetMin => !presets.includes(offsetMin));
	const limitReason =
		selected.length >= MAX_REMINDER_OFFSET_COUNT
			? t('reminders.remind.limitReached', { limit: MAX_REMINDER_OFFSET_COUNT })
			: null;

	function addOffset(offsetMin: number) {
		setIsWheelOpen(false);
		onChange([...new Set([...selected, offsetMin])].sort((first, second) => second - first));
	}

	function renderOffset(offsetMin: number) {
		const isSelected = selected.includes(offsetMin);
		const label = isUntimed && offsetMin === 0 ? t('reminders.offset.onDay') : describeReminderOffset(offsetMin, t);
		return (
			<SegmentButton
				key={offsetMin}
				role="checkbox"
				aria-checked={isSelected}
				label={label}
				text={offsetMin === 0 ? label : describeOffsetLength(offsetMin, t)}
				fill={isSelected ? 'actionFocus' : 'surface'}
				disabledReason={isSelected ? null : limitReason}
				onPress={() => (isSelected ? onChange(selected.filter(other => other !== offsetMin)) : addOffset(offsetMin))}
			/>
		);
	}

	return (
		<View style={styles.choices}>
			{limitReason && <Note>{limitReason}</Note>}
			{otherOffsets.length > 0 && <SegmentBar>{otherOffsets.map(renderOffset)}</SegmentBar>}
			<SegmentBar>{presets.slice(0, COLUMN_COUNT).map(renderOffset)}</SegmentBar>
			<SegmentBar>
				{presets.slice(COLUMN_COUNT).map(renderOffset)}
				<SegmentButton
					label={t('reminders.remind.other')}
					fill="surface"
					disabledReason={limitReason}
					onPress={() => setIsWheelOpen(true)}
				/>
			</SegmentBar>
			<SegmentedChoice
				label={t('reminders.remind.label')}
				choices={[
					{ value: 'default', label: t('reminders.remind.default') },
					{ value: 'none', label: t('common.none') },
				]}
				value={selected.length > 0 ? null : offsets === null ? 'default' : 'none'}
				fill="surface"
				selectedFill="actionFocus"
				onSelect={choice => onChange(choice === 'default' ? null : [])}
			/>
			{isWheelOpen && <OffsetWheelSheet onConfirm={addOffset} onClose={() => setIsWheelOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	choices: { gap: SPACING.segmentGap },
});
