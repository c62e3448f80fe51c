import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useAnnouncement } from '@/components/ui/announcements';
import { Text } from '@/components/ui/Text';
import type { ImportFailure } from '@/hooks/useImportFlow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { ImportErrorCode } from '@/lib/import/ImportError';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { describeImportError } from './describeImportError';
import { ImportPage } from './ImportPage';

/** The rejections that matching the columns by hand can resolve. */
const COLUMN_ERROR_CODES: readonly ImportErrorCode[] = [
	'missingColumn',
	'unknownColumn',
	'duplicateColumn',
	'extraCell',
	'missingValue',
	'invalidValue',
	'invalidDate',
	'ambiguousDate',
	'conflictingDates',
	'duplicateId',
];

interface ImportFailureViewProps {
	failure: ImportFailure;
	/** Empty when the source is not a file. */
	fileNames: string[];
	onMatchColumns: () => void;
}

export function ImportFailureView({ failure, fileNames, onMatchColumns }: ImportFailureViewProps) {
	const { cause, retry } = failure;
	const t = useTranslator();
	const { colors } = useTheme();
	const error = typeof cause === 'string' ? null : cause;
	const message = typeof cause === 'string' ? t(`importing.failure.${cause}`) : describeImportError(cause, t);
	useAnnouncement(message);

	const isFileFailure = cause !== 'writeFailed' && fileNames.length > 0;
	const fileName = error?.fileName ?? fileNames.join(', ');
	const location = error?.lineNumber
		? t('importing.failure.atLine', { lineNumber: error.lineNumber, fileName })
		: fileName;
	// A backup can have a duplicate id too, but reports no line.
	const canMatchColumns = fileNames.length === 1 && error?.lineNumber && COLUMN_ERROR_CODES.includes(error.code);
	return (
		<ImportPage
			headline={[
				{ text: t('importing.failure.headline'), color: 'actionDelete' },
				{ text: t('importing.failure.headlineEnd') },
			]}
			message={t('importing.failure.body')}
			actions={
				canMatchColumns ? (
					[
						<ActionButton
							key="retry"
							label={t('importing.failure.otherFile')}
							variant="outline"
							color="textMuted"
							onPress={() => retry()}
						/>,
						<ActionButton
							key="match"
							label={t('importing.match.headline')}
							color="actionSchedule"
							onPress={() => onMatchColumns()}
							style={styles.mainAction}
						/>,
					]
				) : (
					<ActionButton
						label={t(isFileFailure ? 'importing.failure.chooseAnother' : 'common.retry')}
						onPress={() => retry()}
					/>
				)
			}
		>
			<View accessible role="alert" style={[styles.panel, { backgroundColor: colors.surfaceLow }]}>
				{isFileFailure && (
					<Text variant="rowTitle" color="actionDelete" numberOfLines={3}>
						{location}
					</Text>
				)}
				<Text>{message}</Text>
			</View>
		</ImportPage>
	);
}

const styles = StyleSheet.create({
	panel: { ...SHAPES.segment, gap: SPACING.segmentGap, padding: SPACING.inset },
	mainAction: { flexGrow: 1.4 },
});
