import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Sheet } from '@/components/ui/Sheet';
import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import { DEAL_FILTER_MINUTES } from '@/config/today';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { type DealFilter, listCandidateTags, listFilteredCandidates } from '@/lib/deal/dealFilter';
import { dealFilteredCard } from '@/services/hand/dealAdditionalCards';
import { SPACING } from '@/styles/tokens';

import { ChoiceRow } from './ChoiceRow';

/** "Deal for…": deals the one best card for a length of time or a tag, or a forgotten one. */
export function DealFilterSheet({ onClose }: { onClose: () => void }) {
	const { t, today, formatDuration } = useFormatter();
	const context = useAppContext();
	const tables = useTables(currentTables => currentTables);
	const tags = listCandidateTags(tables, today);
	const hasMatch = (filter: DealFilter) => listFilteredCandidates(tables, today, filter).length > 0;
	const unmatchedMinutes = DEAL_FILTER_MINUTES.filter(minutes => !hasMatch({ kind: 'maxMinutes', minutes }));
	const longestUnmatchedMin = unmatchedMinutes.at(-1);
	const noMatchReason =
		longestUnmatchedMin === undefined
			? null
			: t('today.dealFilter.noShortCard', {
					duration: formatDuration(longestUnmatchedMin),
					defaultDuration: formatDuration(DEFAULT_ESTIMATE_MIN),
				});

	function dealCard(filter: DealFilter) {
		onClose();
		void dealFilteredCard(context, filter);
	}

	return (
		<Sheet title={t('today.dealFilter.title')} message={t('today.dealFilter.message')} onClose={onClose}>
			<Section title={t('today.dealFilter.minutes')}>
				<SegmentBar>
					{DEAL_FILTER_MINUTES.map(minutes => (
						<SegmentButton
							key={minutes}
							fill="surface"
							label={formatDuration(minutes)}
							disabledReason={unmatchedMinutes.includes(minutes) ? noMatchReason : null}
							onPress={() => dealCard({ kind: 'maxMinutes', minutes })}
						/>
					))}
				</SegmentBar>
			</Section>
			{noMatchReason !== null && <Note icon="circle-info">{noMatchReason}</Note>}
			<ChoiceRow
				icon="hourglass-end"
				color="actionPrimary"
				title={t('today.dealFilter.leastRecentlyDealt')}
				description={t('today.dealFilter.leastRecentlyDealtDescription')}
				disabledReason={hasMatch({ kind: 'leastRecentlyDealt' }) ? null : t('today.dealFilter.noUndatedCard')}
				onPress={() => dealCard({ kind: 'leastRecentlyDealt' })}
			/>
			{tags.length > 0 && (
				<Section title={t('today.dealFilter.tags')}>
					<View style={styles.tags}>
						{tags.map(tag => (
							<Chip key={tag} label={`#${tag}`} onPress={() => dealCard({ kind: 'tag', tag })} />
						))}
					</View>
				</Section>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.segmentGap },
});
