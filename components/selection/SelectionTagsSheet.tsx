import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/labels/FilterChip';
import { NameInput } from '@/components/labels/NameInput';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { addTypedLabels, suggestLabels } from '@/lib/editor/labels';
import { listKnownLabels, countLabels } from '@/lib/labels/cardLabels';
import { isTag } from '@/lib/labels/editLabels';
import type { TagChanges } from '@/services/labels/changeTags';
import type { Card } from '@/types/card';

/** `mixed` means that only some of the cards have the tag. */
type TagState = boolean | 'mixed';

interface SelectionTagsSheetProps {
	cards: readonly Card[];
	onConfirm: (changes: TagChanges) => void;
	onClose: () => void;
}

function TagChip({ tag, state, onPress }: { tag: string; state: TagState; onPress: () => void }) {
	const color = state === true ? 'onAccent' : 'text';
	return (
		<FilterChip
			role="checkbox"
			label={`#${tag}`}
			aria-checked={state}
			fill={state === true ? 'actionSnooze' : 'surface'}
			onPress={onPress}
		>
			{state !== false && <Icon name={state === true ? 'check' : 'minus'} size={12} color={color} />}
			<Text variant="chip" color={color} numberOfLines={1} style={styles.tag}>
				#{tag}
			</Text>
		</FilterChip>
	);
}

/** Collects the tags to add to and remove from all `cards`. Nothing changes until it is confirmed. */
export function SelectionTagsSheet({ cards, onConfirm, onClose }: SelectionTagsSheetProps) {
	const t = useTranslator();
	const knownTags = useTables(listKnownLabels).tags;
	const input = useRef<TextInputHandle>(null);
	const [typedText, setTypedText] = useState('');
	const [changes, setChanges] = useState<TagChanges>({ addedTags: [], removedTags: [] });

	const tagCounts = countLabels(cards).filter(({ label }) => isTag(label));
	const currentTags = normalizeLabels(tagCounts.map(({ label }) => label));
	const offeredTags = [...currentTags, ...suggestLabels(knownTags, currentTags, typedText)];
	const listedTags = normalizeLabels([...offeredTags, ...changes.addedTags]);

	function getTagState(tag: string): TagState {
		if (changes.addedTags.includes(tag)) return true;
		const tagCount = tagCounts.find(({ label }) => label === `#${tag}`);
		if (!tagCount || changes.removedTags.includes(tag)) return false;
		return tagCount.cardCount === cards.length || 'mixed';
	}

	function updateChanges(nextChanges: TagChanges) {
		input.current?.clear();
		setTypedText('');
		setChanges(nextChanges);
	}

	function toggleTag(tag: string) {
		const addedTags = changes.addedTags.filter(otherTag => otherTag !== tag);
		const removedTags = changes.removedTags.filter(otherTag => otherTag !== tag);
		(getTagState(tag) === true ? removedTags : addedTags).push(tag);
		updateChanges({ addedTags, removedTags });
	}

	function includeTypedTags(): TagChanges {
		const addedTags = addTypedLabels(changes.addedTags, typedText, [...currentTags, ...knownTags]);
		return { addedTags, removedTags: changes.removedTags.filter(tag => !addedTags.includes(tag)) };
	}

	return (
		<Sheet
			title={t('deck.labels.tags')}
			subject={t('common.cardCount', { count: cards.length })}
			actions={
				<ActionButton
					label={t('deck.selection.applyTags')}
					color="actionSnooze"
					onPress={() => onConfirm(includeTypedTags())}
				/>
			}
			onClose={onClose}
		>
			<NameInput
				ref={input}
				label={t('deck.selection.newTag')}
				autoCapitalize="none"
				submitBehavior="submit"
				onChangeText={setTypedText}
				onSubmitEditing={() => updateChanges(includeTypedTags())}
			/>
			<View style={styles.chips}>
				{listedTags.map(tag => (
					<TagChip key={tag} tag={tag} state={getTagState(tag)} onPress={() => toggleTag(tag)} />
				))}
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
	tag: { maxWidth: 240 },
});
