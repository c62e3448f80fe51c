import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputHandle, useInputTextStyle } from '@/components/ui/TextInput';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { ListeningIndicator } from './ListeningIndicator';

const VISIBLE_LINE_COUNTS = { title: 3, body: 5 };
const NO_BREAK_SPACE = '\u00a0';

interface DraftInputProps {
	text: string;
	isListening: boolean;
	onChangeText: (text: string) => void;
	onClear: () => void;
	onSubmit: () => void;
	ref: Ref<TextInputHandle>;
}

/** The white card to type on. Its value is never rewritten or styled in parts, which keeps pinyin composition intact. */
export function DraftInput({ text, isListening, onChangeText, onClear, onSubmit, ref }: DraftInputProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	// A pasted passage or list is set smaller, so that more of it shows.
	const variant = text.length > MAX_TITLE_LENGTH || text.trim().includes('\n') ? 'body' : 'title';
	const textStyle = useInputTextStyle(variant);
	return (
		<View style={[styles.card, { backgroundColor: colors.card }]}>
			<View style={styles.field}>
				{/* Blank lines set the input's height, which then follows the phone's text size. */}
				<Text aria-hidden variant={variant} style={textStyle}>
					{Array(VISIBLE_LINE_COUNTS[variant]).fill(NO_BREAK_SPACE).join('\n')}
				</Text>
				<TextInput
					ref={ref}
					label={t('capture.inputLabel')}
					placeholder={t(isListening ? 'capture.listeningPlaceholder' : 'capture.placeholder')}
					variant={variant}
					isOnCard
					autoFocus
					multiline
					enterKeyHint="done"
					submitBehavior="submit"
					value={text}
					onChangeText={onChangeText}
					onSubmitEditing={onSubmit}
					style={styles.input}
				/>
			</View>
			<View style={styles.corner}>
				{isListening && <ListeningIndicator />}
				{!isListening && text !== '' && (
					<IconButton
						icon="circle-xmark"
						label={t('capture.clear')}
						color="cardTextMuted"
						fill={null}
						onPress={onClear}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		...SHAPES.roundTop,
		flexShrink: 1,
		minHeight: SIZES.action + SPACING.groupGap,
		paddingVertical: SPACING.inset,
		paddingLeft: SPACING.inset,
		paddingRight: SIZES.touchTarget,
	},
	field: { flexShrink: 1, overflow: 'hidden' },
	input: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
	corner: { position: 'absolute', right: 0, bottom: 0 },
});
