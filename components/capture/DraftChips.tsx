import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTranslator } from '@/hooks/useTranslator';
import { listKnownLabels } from '@/lib/deck/listKnownLabels';
import { listLabelCompletions, listNamedPeople } from '@/lib/quickAdd/labelSuggestions';
import { openDraft, updateDraft } from '@/services/capture/drafts';
import { SPACING } from '@/styles/tokens';
import type { QuickAddDraft, QuickAddResult, QuickAddToken } from '@/types/quickAdd';

import { useTokenChip } from './useTokenChip';

interface DraftChipsProps {
	draft: QuickAddDraft;
	earlierDrafts: QuickAddDraft[];
	result: QuickAddResult;
	onRemoveToken: (token: QuickAddToken) => void;
	onChangeText: (text: string) => void;
}

/** The recognised fields as removable chips, followed by suggestions. */
export function DraftChips({ draft, earlierDrafts, result, onRemoveToken, onChangeText }: DraftChipsProps) {
	const t = useTranslator();
	const context = useAppContext();
	const getTokenChip = useTokenChip();
	const knownLabels = useDeferredTables(listKnownLabels);
	const { tags = [], people = [] } = result;

	return (
		<View style={styles.chips}>
			{result.tokens.map(token => (
				<Chip
					key={`${token.kind}:${token.name}`}
					{...getTokenChip(token, result)}
					onRemove={() => onRemoveToken(token)}
				/>
			))}
			{listLabelCompletions(draft.text, knownLabels, { tags, people }).map(({ kind, name, completedText }) => (
				<Chip
					key={name}
					icon="plus"
					label={`${kind === 'tag' ? '#' : '@'}${name}`}
					onPress={() => onChangeText(completedText)}
				/>
			))}
			{listNamedPeople(result.title, knownLabels.people, people).map(name => (
				<Chip
					key={name}
					icon="user-plus"
					label={name}
					onPress={() => updateDraft(context, { confirmedPeople: [...draft.confirmedPeople, name] })}
				/>
			))}
			{draft.text === '' &&
				earlierDrafts.map(earlierDraft => (
					<Chip
						key={earlierDraft.text}
						icon="clock-rotate-left"
						label={t('capture.earlierDraft', { text: earlierDraft.text.slice(0, MAX_TITLE_LENGTH) })}
						onPress={() => openDraft(context, earlierDraft)}
					/>
				))}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.segmentGap },
});
