import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Segment } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputHandle } from '@/components/ui/TextInput';
import { useAdapters } from '@/hooks/useAdapters';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { addTypedLabels, suggestLabels } from '@/lib/editor/labels';
import { listKnownLabels } from '@/lib/labels/cardLabels';
import { SIZES, SPACING } from '@/styles/tokens';

export const LABEL_KINDS = {
	tags: { prefix: '#', icon: 'hashtag', color: 'actionSnooze' },
	people: { prefix: '@', icon: 'user', color: 'actionSplit' },
} as const;

export type LabelKind = keyof typeof LABEL_KINDS;

interface LabelSheetProps {
	kind: LabelKind;
	labels: string[];
	onChange: (labels: string[]) => void;
	onClose: () => void;
}

export function LabelSheet({ kind, labels, onChange, onClose }: LabelSheetProps) {
	const t = useTranslator();
	const { lifecycle } = useAdapters();
	const knownLabels = useTables(listKnownLabels)[kind];
	const input = useRef<TextInputHandle>(null);
	const [typedText, setTypedText] = useState('');
	const { prefix, color } = LABEL_KINDS[kind];
	const suggestions = suggestLabels(knownLabels, labels, typedText);

	function addLabels(nextLabels: string[]) {
		input.current?.clear();
		setTypedText('');
		onChange(nextLabels);
	}

	function addTypedText() {
		if (typedText.trim() !== '') addLabels(addTypedLabels(labels, typedText, knownLabels));
	}

	// The app may be ended while it is in the background.
	const addTextBeforeLeaving = useEffectEvent(addTypedText);
	useEffect(() => lifecycle.subscribe(isForeground => isForeground || addTextBeforeLeaving()), [lifecycle]);

	function closeSheet() {
		addTypedText();
		onClose();
	}

	return (
		<Sheet
			title={t(`editor.${kind}.title`)}
			actions={<ActionButton label={t('common.done')} color={color} onPress={closeSheet} />}
			onClose={closeSheet}
		>
			{labels.length > 0 && (
				<View style={styles.chips}>
					{labels.map(label => (
						<Chip
							key={label}
							label={prefix + label}
							fill={color}
							onRemove={() => onChange(labels.filter(other => other !== label))}
						/>
					))}
				</View>
			)}
			<SegmentBar>
				<Segment fill="card">
					<TextInput
						ref={input}
						isOnCard
						autoFocus
						variant="rowTitle"
						label={t(`editor.${kind}.add`)}
						placeholder={t(`editor.${kind}.add`)}
						autoCapitalize={kind === 'people' ? 'words' : 'none'}
						autoCorrect={false}
						returnKeyType="done"
						submitBehavior="submit"
						onChangeText={setTypedText}
						onSubmitEditing={addTypedText}
						style={styles.input}
					/>
				</Segment>
				<IconButton icon="plus" label={t('editor.labels.add')} color={color} onPress={addTypedText} />
			</SegmentBar>
			{suggestions.length > 0 && (
				<View>
					<Text variant="labelSmall" color="textMuted" style={styles.suggestionsLabel}>
						{t('editor.labels.suggestions')}
					</Text>
					<View style={styles.chips}>
						{suggestions.map(label => (
							<Chip key={label} label={prefix + label} onPress={() => addLabels([...labels, label])} />
						))}
					</View>
				</View>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
	input: { flex: 1, minHeight: SIZES.row, paddingHorizontal: SPACING.screenMargin },
	suggestionsLabel: { paddingHorizontal: SPACING.groupGap, paddingVertical: SPACING.segmentGap },
});
