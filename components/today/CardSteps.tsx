import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepRow } from '@/components/ui/StepRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import { SIZES } from '@/styles/tokens';
import type { Step } from '@/types/card';

const INITIAL_ROW_COUNT = 3;
const SUMMARY_HEIGHT = 20;

interface CardStepsProps {
	cardId: string;
	steps: readonly Step[];
	onChange: (stepId: string, isDone: boolean) => void;
}

/** Returns at most `rowCount` consecutive steps that include the first open one and, space allowing, the one before. */
function selectVisibleSteps(steps: readonly Step[], rowCount: number): readonly Step[] {
	const firstOpenIndex = steps.findIndex(step => !step.done);
	const preferredIndex = firstOpenIndex - (rowCount > 2 ? 1 : 0);
	const startIndex = Math.max(0, Math.min(preferredIndex, steps.length - rowCount));
	return steps.slice(startIndex, startIndex + rowCount);
}

/** As many of a card's steps as fit its remaining height, and a link to all of them. */
export function CardSteps({ cardId, steps, onChange }: CardStepsProps) {
	const t = useTranslator();
	const router = useRouter();
	const [height, setHeight] = useState(INITIAL_ROW_COUNT * SIZES.touchTarget);
	// The tallest row so far. A step on two lines of large text exceeds the minimum.
	const [rowHeight, setRowHeight] = useState<number>(SIZES.touchTarget);
	const hasAllSteps = steps.length * rowHeight <= height + SUMMARY_HEIGHT;
	const rowCount = hasAllSteps ? steps.length : Math.max(1, Math.floor((height - SUMMARY_HEIGHT / 2) / rowHeight));
	const summary = t('today.stepSummary', { done: steps.filter(step => step.done).length, total: steps.length });

	return (
		<View style={styles.steps} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)}>
			{selectVisibleSteps(steps, rowCount).map(step => (
				<View
					key={step.id}
					style={styles.row}
					onLayout={({ nativeEvent: { layout } }) =>
						layout.width > 0 && setRowHeight(tallest => Math.max(tallest, layout.height))
					}
				>
					<StepRow text={step.text} isDone={step.done} onChange={isDone => onChange(step.id, isDone)} />
				</View>
			))}
			{rowCount < steps.length && (
				<Touchable
					label={summary}
					hitSlop={{ bottom: SIZES.touchTarget - SUMMARY_HEIGHT }}
					onPress={() => router.navigate({ pathname: '/card/[id]', params: { id: cardId } })}
				>
					<Text variant="chip" color="cardTextMuted" numberOfLines={1} maxFontSizeMultiplier={1}>
						{summary}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	steps: { flex: 1, minHeight: 0, alignItems: 'flex-start', pointerEvents: 'box-none' },
	row: { maxWidth: '100%' },
});
