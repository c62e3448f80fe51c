import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';
import type { ImportWarning } from '@/types/import';

import { shortenQuotation } from './describeImportError';

const INLINE_WARNING_COUNT = 3;
const SHEET_LIST_HEIGHT_FRACTION = 0.6;
const DATE_WARNING_CODES: readonly ImportWarning['code'][] = [
	'assumedPastDate',
	'assumedStartDate',
	'recurrenceStartsLater',
];

function WarningRow({ warning, fill }: { warning: ImportWarning; fill?: ColorName }) {
	const { code, lineNumber, title, value } = warning;
	const t = useTranslator();
	const { formatDate } = useFormatter();
	const valueText = DATE_WARNING_CODES.includes(code) ? formatDate(value) : shortenQuotation(value);
	// An RRULE is not in the user's words, so it is not quoted.
	const isRrule = code === 'unsupportedRecurrence' && value.includes('=');
	return (
		<DetailRow
			fill={fill}
			leading={<Icon name="triangle-exclamation" size={15} color="actionPrimary" />}
			title={lineNumber === null ? title : t('importing.preview.warningAtLine', { lineNumber, title })}
			detail={t(`importing.warnings.${isRrule ? 'unsupportedRrule' : code}`, { value: valueText })}
		/>
	);
}

/** Shows the first warnings, and all of them in a sheet. */
export function WarningList({ warnings }: { warnings: ImportWarning[] }) {
	const t = useTranslator();
	const { height } = useWindowDimensions();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const closeSheet = () => setIsSheetOpen(false);
	return (
		<Section>
			{warnings.slice(0, INLINE_WARNING_COUNT).map((warning, index) => (
				<WarningRow key={index} warning={warning} />
			))}
			{warnings.length > INLINE_WARNING_COUNT && (
				<SegmentButton
					label={t('importing.preview.showAllWarnings', { count: warnings.length })}
					color="actionPrimary"
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			{isSheetOpen && (
				<Sheet
					title={t('importing.preview.toCheck')}
					isScrollable={false}
					actions={<ActionButton label={t('common.close')} variant="outline" color="textMuted" onPress={closeSheet} />}
					onClose={closeSheet}
				>
					<View style={[styles.list, { height: height * SHEET_LIST_HEIGHT_FRACTION }]}>
						<FlashList
							data={warnings}
							renderItem={({ item }) => (
								<View style={styles.item}>
									<WarningRow warning={item} fill="surface" />
								</View>
							)}
						/>
					</View>
				</Sheet>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	list: { flexShrink: 1 },
	item: { paddingBottom: SPACING.rowGap },
});
