import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ISO_WEEKDAYS } from '@/config/weekdays';
import { useAppStore } from '@/hooks/useAppStore';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { LabelCount } from '@/lib/labels/cardLabels';
import { getLabelName, getTagWeekdays, isTag } from '@/lib/labels/editLabels';
import { listAllLabels } from '@/services/labels/editLabels';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { getLabelColor } from './FilterChip';
import { LabelEditSheet } from './LabelEditSheet';

/** A string is a section heading. */
type Item = 'tags' | 'people' | LabelCount;

function listItems(labels: LabelCount[]): Item[] {
	return (['tags', 'people'] as const).flatMap(section => {
		const sectionLabels = labels.filter(({ label }) => isTag(label) === (section === 'tags'));
		return sectionLabels.length === 0 ? [] : [section, ...sectionLabels];
	});
}

function LabelListRow({ labelCount: { label, cardCount }, onPress }: { labelCount: LabelCount; onPress: () => void }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { formatWeekdayName } = useFormatter();
	const schedules = useAppStore(state => state.tables.settings.tagSchedules);
	const weekdays = isTag(label) ? getTagWeekdays(schedules, getLabelName(label)) : ISO_WEEKDAYS;
	const dayNames = weekdays.map(weekday => formatWeekdayName(weekday)).join(t('deck.labels.daySeparator'));
	const daysText = weekdays.length < ISO_WEEKDAYS.length ? t('deck.labels.dealtOn', { days: dayNames }) : undefined;
	const countText = t('deck.cardCount', { count: cardCount });
	return (
		<Touchable
			label={t('deck.nameWithDetail', { name: label, detail: countText })}
			aria-valuetext={daysText}
			onPress={onPress}
			style={[styles.row, { backgroundColor: colors.surfaceLow }]}
		>
			<Icon name={isTag(label) ? 'hashtag' : 'at'} size={16} color={getLabelColor(label)} />
			<View style={styles.text}>
				<Text variant="rowTitle" numberOfLines={2}>
					{getLabelName(label)}
				</Text>
				{daysText && (
					<Text variant="caption" color="textMuted">
						{daysText}
					</Text>
				)}
			</View>
			<Text color="textMuted">{countText}</Text>
		</Touchable>
	);
}

export function LabelsScreen() {
	const t = useTranslator();
	const goBack = useGoBack();
	const labels = useDatabaseQuery(listAllLabels);
	const [editedLabel, setEditedLabel] = useState<LabelCount | null>(null);

	function renderItem({ item }: { item: Item }) {
		if (typeof item === 'string') return <SectionLabel>{t(`deck.labels.${item}`)}</SectionLabel>;
		return <LabelListRow labelCount={item} onPress={() => setEditedLabel(item)} />;
	}

	return (
		<Screen>
			<BackHeader title={t('deck.labels.title')} />
			{labels?.length === 0 && (
				<EmptyState
					title={t('deck.labels.emptyTitle')}
					message={t('deck.labels.emptyMessage')}
					illustration="labels"
					action={{ label: t('common.back'), onPress: () => goBack() }}
				/>
			)}
			{labels && labels.length > 0 && (
				<CardList
					data={listItems(labels)}
					keyExtractor={item => (typeof item === 'string' ? item : item.key)}
					getItemType={item => typeof item}
					renderItem={renderItem}
					ListHeaderComponent={
						<Text color="textMuted" style={styles.explanation}>
							{t('deck.labels.explanation')}
						</Text>
					}
				/>
			)}
			{labels && editedLabel && (
				<LabelEditSheet labelCount={editedLabel} allLabels={labels} onClose={() => setEditedLabel(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	explanation: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
	row: {
		...SHAPES.segment,
		minHeight: SIZES.row,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.screenMargin,
		paddingHorizontal: SPACING.inset,
		paddingVertical: 6,
	},
	text: { flex: 1 },
});
