import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { QuickAdd } from '@/hooks/useQuickAdd';
import { listLabelCompletions, listNamedPeople } from '@/lib/quickAdd/labelSuggestions';
import { openDraft, updateDraft } from '@/services/capture/drafts';
import { SPACING } from '@/styles/tokens';
import type { QuickAddDraft } from '@/types/quickAdd';

import { formatLabel, useTokenChip } from './useTokenChip';

/** The recognised fields as chips, each followed by its other readings. An implied field has no words to return. */
function TokenChips({ quickAdd }: { quickAdd: QuickAdd }) {
	const { t, formatTime } = useFormatter();
	const getTokenChip = useTokenChip();
	const { result, acceptedOffers } = quickAdd;
	// The offered cards state their own days and times.
	const tokens = result.tokens.filter(
		({ kind }) => acceptedOffers.length === 0 || (kind !== 'date' && kind !== 'time'),
	);
	return tokens.map(token => (
		<Fragment key={`${token.kind}:${token.name}`}>
			{token.impliedBy ? (
				<Chip {...getTokenChip(token, result)} fill="surface" isLarge />
			) : (
				<Chip {...getTokenChip(token, result)} onRemove={() => quickAdd.removeToken(token)} />
			)}
			{token.alternativeTime && (
				<Chip
					icon="right-left"
					label={t('capture.alternative', { value: formatTime(token.alternativeTime) })}
					onPress={() => quickAdd.swapDayHalf(token)}
				/>
			)}
			{token.alternativeNames?.map(name => (
				<Chip
					key={name}
					icon="right-left"
					label={t('capture.alternative', { value: formatLabel(token.kind, name) })}
					onPress={() => quickAdd.chooseName(token, name)}
				/>
			))}
		</Fragment>
	));
}

interface DraftChipsProps {
	quickAdd: QuickAdd;
	onChangeText: (text: string) => void;
}

/** The recognised fields, followed by the known tags and people that the text may mean. */
export function DraftChips({ quickAdd, onChangeText }: DraftChipsProps) {
	const context = useAppContext();
	const { draft, result, knownLabels } = quickAdd;
	const { tags = [], people = [] } = result;
	return (
		<View style={styles.chips}>
			<TokenChips quickAdd={quickAdd} />
			{listLabelCompletions(draft.text, knownLabels, { tags, people }).map(({ kind, name, completedText }) => (
				<Chip key={name} icon="plus" label={formatLabel(kind, name)} onPress={() => onChangeText(completedText)} />
			))}
			{listNamedPeople(result.title, knownLabels.people, people).map(name => (
				<Chip
					key={name}
					icon="user-plus"
					label={name}
					onPress={() => updateDraft(context, { confirmedPeople: [...draft.confirmedPeople, name] })}
				/>
			))}
		</View>
	);
}

interface EarlierDraftChipsProps {
	drafts: QuickAddDraft[];
	/** The draft that Clear has just emptied. */
	clearedDraft: QuickAddDraft | null;
}

/** Brings back text that was cleared, or that a share or a link displaced. */
export function EarlierDraftChips({ drafts, clearedDraft }: EarlierDraftChipsProps) {
	const { t } = useFormatter();
	const context = useAppContext();
	return (
		<View style={styles.chips}>
			{clearedDraft && (
				<Chip icon="rotate-left" label={t('capture.undoClear')} onPress={() => openDraft(context, clearedDraft)} />
			)}
			{drafts.map(draft => (
				<Chip
					key={draft.text}
					icon="clock-rotate-left"
					label={t('capture.earlierDraft', { text: draft.text.slice(0, MAX_TITLE_LENGTH) })}
					onPress={() => openDraft(context, draft)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.segmentGap },
});
