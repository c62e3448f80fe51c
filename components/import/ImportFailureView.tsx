import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Text } from '@/components/ui/Text';
import type { ImportFailure } from '@/hooks/useImportFlow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { describeImportError } from './describeImportError';
import { ImportPage } from './ImportPage';

export function ImportFailureView({ failure: { cause, fileName, retry } }: { failure: ImportFailure }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const lineNumber = typeof cause === 'string' ? null : cause.lineNumber;
	const location = lineNumber === null ? fileName : t('importing.failure.atLine', { lineNumber, fileName });
	return (
		<ImportPage
			headline={[
				{ text: t('importing.failure.headline'), color: 'actionDelete' },
				{ text: t('importing.failure.headlineEnd') },
			]}
			message={t('importing.failure.body')}
			actions={
				<ActionButton
					label={t(fileName === null ? 'common.retry' : 'importing.failure.chooseAnother')}
					onPress={() => retry()}
				/>
			}
		>
			<View accessible role="alert" style={[styles.panel, { backgroundColor: colors.surfaceLow }]}>
				{location !== null && (
					<Text variant="rowTitle" color="actionDelete" numberOfLines={3}>
						{location}
					</Text>
				)}
				<Text>{typeof cause === 'string' ? t(`importing.failure.${cause}`) : describeImportError(cause, t)}</Text>
			</View>
		</ImportPage>
	);
}

const styles = StyleSheet.create({
	panel: { ...SHAPES.segment, gap: SPACING.segmentGap, padding: SPACING.inset },
});
