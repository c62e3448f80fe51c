import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CheckMark } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { assignField } from '@/lib/import/appCsv/columnMatch';
import { findColumnByName } from '@/lib/import/appCsv/columnSynonyms';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { AppCsvColumn, ColumnMatch, MatchedColumn } from '@/types/import';

import { shortenQuotation } from './describeImportError';
import { ImportPage } from './ImportPage';

const FIELD_STYLES: Record<AppCsvColumn | 'skip', { icon: IconName; fill: ColorName }> = {
	title: { icon: 'heading', fill: 'text' },
	notes: { icon: 'align-left', fill: 'surface' },
	tags: { icon: 'hashtag', fill: 'actionSnooze' },
	skip: { icon: 'ban', fill: 'background' },
	due: { icon: 'flag', fill: 'actionPrimary' },
	planned: { icon: 'calendar', fill: 'actionSchedule' },
	priority: { icon: 'exclamation', fill: 'actionFocus' },
	status: { icon: 'check', fill: 'actionComplete' },
	estimate_min: { icon: 'stopwatch', fill: 'actionFocus' },
	people: { icon: 'user', fill: 'actionSplit' },
	subtasks: { icon: 'list-check', fill: 'actionSplit' },
	recurrence: { icon: 'repeat', fill: 'actionSchedule' },
	snooze_until: { icon: 'moon', fill: 'actionSnooze' },
	created_at: { icon: 'plus', fill: 'surface' },
	completed_at: { icon: 'calendar-check', fill: 'actionComplete' },
	id: { icon: 'fingerprint', fill: 'surface' },
	source: { icon: 'inbox', fill: 'surface' },
	reschedule_count: { icon: 'arrow-right', fill: 'surface' },
	focus_sessions: { icon: 'hourglass', fill: 'surface' },
};

/** The other fields exist only in the app's own export, and are offered for a column of their name. */
const COMMON_FIELDS: (AppCsvColumn | null)[] = [
	'title',
	'notes',
	'tags',
	null,
	'due',
	'planned',
	'priority',
	'status',
	'estimate_min',
	'people',
	'subtasks',
	'recurrence',
	'snooze_until',
	'created_at',
	'completed_at',
];

interface ColumnProps {
	column: MatchedColumn;
	/** The column's values in one line. */
	sampleText: string;
}

function ColumnRow({ column: { name, field }, sampleText, onPress }: ColumnProps & { onPress: () => void }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const fieldLabel = t(`importing.match.fields.${field ?? 'skip'}`);
	return (
		<Touchable
			label={t('importing.match.columnLabel', { name, field: fieldLabel, samples: sampleText })}
			style={[styles.row, { backgroundColor: colors.surfaceLow }]}
			onPress={onPress}
		>
			<View style={styles.heading}>
				<Text variant="rowTitle" color={field === null ? 'textMuted' : 'text'} numberOfLines={2} style={styles.name}>
					{name}
				</Text>
				<Chip label={fieldLabel} {...FIELD_STYLES[field ?? 'skip']} />
				<Icon name="chevron-down" size={13} color="textMuted" />
			</View>
			<Text variant="caption" color="textMuted" numberOfLines={2}>
				{sampleText}
			</Text>
		</Touchable>
	);
}

interface FieldSheetProps extends ColumnProps {
	onSelect: (field: AppCsvColumn | null) => void;
	onClose: () => void;
}

function FieldSheet({ column, sampleText, onSelect, onClose }: FieldSheetProps) {
	const t = useTranslator();
	const fields = [...new Set([...COMMON_FIELDS, findColumnByName(column.name)])];
	return (
		<Sheet
			subject={sampleText}
			title={t('importing.match.sheetTitle', { name: shortenQuotation(column.name) })}
			onClose={onClose}
		>
			<Section>
				{fields.map(field => (
					<DetailRow
						key={field ?? 'skip'}
						role="radio"
						aria-checked={field === column.field}
						fill="surface"
						leading={<CheckMark isChecked={field === column.field} />}
						title={t(`importing.match.fields.${field ?? 'skip'}`)}
						detail={field === 'priority' ? t('importing.match.priorityHint') : undefined}
						trailing={<Icon name={FIELD_STYLES[field ?? 'skip'].icon} size={15} color="textMuted" />}
						onPress={() => onSelect(field)}
					/>
				))}
			</Section>
		</Sheet>
	);
}

interface ColumnMatchFormProps {
	initialMatch: ColumnMatch;
	fileName: string;
	onConfirm: (match: ColumnMatch) => void;
}

/** Lets the user say which field of a card each column of a spreadsheet holds. */
export function ColumnMatchForm({ initialMatch, fileName, onConfirm }: ColumnMatchFormProps) {
	const t = useTranslator();
	const [match, setMatch] = useState(initialMatch);
	const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
	const columns = match.columns.map((column, index): ColumnProps => {
		const values = match.hasHeader ? column.sampleValues : [column.name, ...column.sampleValues];
		const name = match.hasHeader ? column.name : t('importing.match.columnNumber', { number: index + 1 });
		return {
			column: { ...column, name },
			sampleText: values.map(shortenQuotation).join(' · ') || t('importing.match.noValues'),
		};
	});
	const selectedColumn = selectedIndex === null ? undefined : columns[selectedIndex];
	const disabledReason = match.columns.some(column => column.field === 'title') ? null : t('importing.match.noTitle');

	return (
		<ImportPage
			headline={[{ text: t('importing.match.headline'), color: 'actionSchedule' }]}
			message={t('importing.match.body', { fileName })}
			actions={
				<ActionButton
					label={disabledReason ?? t('importing.match.preview')}
					disabledReason={disabledReason}
					onPress={() => onConfirm(match)}
				/>
			}
		>
			<Section>
				{columns.map((columnProps, index) => (
					<ColumnRow key={index} {...columnProps} onPress={() => setSelectedIndex(index)} />
				))}
			</Section>
			<SwitchRow
				label={t('importing.match.hasHeader', { lineNumber: match.headerLineNumber })}
				note={t('importing.match.hasHeaderHint')}
				value={match.hasHeader}
				onChange={hasHeader => setMatch({ ...match, hasHeader })}
			/>
			{selectedIndex !== null && selectedColumn && (
				<FieldSheet
					{...selectedColumn}
					onSelect={field => {
						setMatch(assignField(match, selectedIndex, field));
						setSelectedIndex(null);
					}}
					onClose={() => setSelectedIndex(null)}
				/>
			)}
		</ImportPage>
	);
}

const styles = StyleSheet.create({
	row: {
		...SHAPES.segment,
		minHeight: SIZES.action,
		gap: SPACING.segmentGap,
		paddingHorizontal: SPACING.inset,
		paddingVertical: SPACING.screenMargin,
	},
	heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap },
	name: { flex: 1 },
});
