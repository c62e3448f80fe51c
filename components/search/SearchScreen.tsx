import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextInput } from '@/components/ui/TextInput';
import { ToastSlot } from '@/components/ui/ToastSlot';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { SearchResults } from './SearchResults';

export function SearchScreen() {
	const t = useTranslator();
	const [query, setQuery] = useState('');
	const [isSelecting, setIsSelecting] = useState(false);
	// The input answers each keystroke first; the results render at a lower priority.
	const deferredQuery = useDeferredValue(query);
	return (
		<Screen>
			{/* The input stays mounted, or its `autoFocus` would open the keyboard when a selection ends. */}
			<View style={isSelecting && styles.hidden}>
				<BackHeader>
					<TextInput
						label={t('deck.search.label')}
						placeholder={t('common.search')}
						variant="rowTitle"
						value={query}
						onChangeText={setQuery}
						maxLength={MAX_TITLE_LENGTH}
						autoFocus
						autoCapitalize="none"
						enterKeyHint="search"
						style={styles.input}
					/>
					{query !== '' && (
						<IconButton
							label={t('common.clear')}
							icon="circle-xmark"
							color="textMuted"
							fill={null}
							onPress={() => setQuery('')}
							style={styles.clearButton}
						/>
					)}
				</BackHeader>
			</View>
			<KeyboardAvoidingView behavior="padding" style={styles.results}>
				<SearchResults query={deferredQuery} onChangeQuery={setQuery} onChangeIsSelecting={setIsSelecting} />
				{!isSelecting && <ToastSlot style={SHAPES.chip} />}
			</KeyboardAvoidingView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
	input: { flex: 1, minHeight: SIZES.touchTarget },
	clearButton: { marginRight: -SPACING.screenMargin },
	results: { flex: 1, gap: SPACING.groupGap },
});
