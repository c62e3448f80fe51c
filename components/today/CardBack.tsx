import { useRouter } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFocusMinutes } from '@/hooks/useFocusMinutes';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { findRule } from '@/lib/cards/findCard';
import { describeRule } from '@/lib/recurrence/describeRule';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { NoteLinks } from './NoteLinks';
import { ScoreBreakdownPanel } from './ScoreBreakdownPanel';

function useCardMetadata(card: Card): { label: string; value: string }[] {
	const t = useTranslator();
	const { locale, formatDateTime, formatDuration, formatInstant } = useFormatter();
	const rule = useTables(tables => findRule(tables, card));
	const focusMinutes = useFocusMinutes(card.id);
	const dueDate = getDueDate(card);
	const count = card.rescheduleCount;

	return [
		{ label: t('today.back.source'), value: t(`today.sources.${card.source}`) },
		{ label: t('today.back.recorded'), value: formatInstant(card.createdAt) },
		{
			label: t('editor.due'),
			value: dueDate ? formatDateTime(dueDate, getDueTime(card)) : t('today.back.noDeadline'),
		},
		...(card.plannedDate === null
			? []
			: [{ label: t('today.back.planned'), value: formatDateTime(card.plannedDate, card.plannedTime) }]),
		{ label: t('today.back.repeats'), value: rule ? describeRule(rule, locale) : t('today.back.noRepeat') },
		{
			label: t('today.back.rescheduled'),
			value: count === 0 ? t('today.back.neverRescheduled') : t('today.back.rescheduleCount', { count }),
		},
		...(focusMinutes > 0 ? [{ label: t('today.back.focus'), value: formatDuration(focusMinutes) }] : []),
	];
}

export function CardBack({ card, onFlip }: { card: Card; onFlip: () => void }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const router = useRouter();
	const metadata = useCardMetadata(card);

	return (
		<ScrollView
			alwaysBounceVertical={false}
			style={[styles.card, { backgroundColor: colors.cardTint }]}
			contentContainerStyle={styles.content}
		>
			<Touchable label={t('today.showFront')} onPress={onFlip} style={StyleSheet.absoluteFill} />
			<View style={styles.header}>
				<View style={styles.title}>
					<Text variant="rowTitle" size={20} color="cardText" numberOfLines={1}>
						{card.title}
					</Text>
				</View>
				<IconButton
					icon="pen"
					fill={null}
					color="cardTextMuted"
					label={t('today.edit')}
					onPress={() => router.navigate({ pathname: '/card/[id]', params: { id: card.id } })}
				/>
			</View>
			<View style={styles.metadata}>
				{metadata.map(({ label, value }) => (
					<View key={label} accessible role="group" aria-label={`${label}, ${value}`} style={styles.metadataRow}>
						<Text color="cardTextMuted">{label}</Text>
						<Text variant="rowTitle" size={17} color="cardText" style={styles.value}>
							{value}
						</Text>
					</View>
				))}
			</View>
			<NoteLinks notes={card.notes} fill="card" />
			<ScoreBreakdownPanel card={card} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	card: { ...SHAPES.card, flex: 1 },
	content: { flexGrow: 1, padding: 20, paddingTop: 10 },
	header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.screenMargin, pointerEvents: 'box-none' },
	title: { flex: 1, pointerEvents: 'none' },
	metadata: { flexGrow: 1, gap: SPACING.groupGap, paddingBottom: SPACING.inset, pointerEvents: 'none' },
	metadataRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.inset },
	value: { flex: 1, textAlign: 'right' },
});
