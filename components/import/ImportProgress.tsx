import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const SEGMENT_COUNT = 10;

function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
	const { colors } = useTheme();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(fraction * 100)}
			style={styles.bar}
		>
			{Array.from({ length: SEGMENT_COUNT }, (_, index) => {
				const isFilled = fraction * SEGMENT_COUNT >= index + 1;
				const backgroundColor = isFilled ? colors.actionComplete : colors.surface;
				return <View key={index} style={[styles.segment, { backgroundColor }]} />;
			})}
		</View>
	);
}

/** A null `fraction` means that the source is being read. The native spinner turns even while JavaScript is busy. */
export function ImportProgress({ fraction }: { fraction: number | null }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const title = t(fraction === null ? 'importing.reading' : 'importing.writing');
	useAnnouncement(title);
	return (
		<View style={styles.container}>
			<ActivityIndicator aria-hidden size="large" color={colors.actionComplete} />
			<Text role="heading" variant="headline" maxFontSizeMultiplier={1}>
				{title}
			</Text>
			{fraction !== null && (
				<>
					<ProgressBar fraction={fraction} label={title} />
					<Text color="textMuted" style={styles.message}>
						{t('importing.writingBody', { percent: Math.round(fraction * 100) })}
					</Text>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.inset, padding: SPACING.section },
	bar: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.segmentGap },
	segment: { ...SHAPES.segment, flex: 1, height: SPACING.screenMargin },
	message: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
