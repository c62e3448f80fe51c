import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getTotalCount } from '@/lib/import/countCards';
import type { CardImportPreview } from '@/services/import/previewImport';
import type { ColorName } from '@/styles/palettes';
import type { ImportWarning } from '@/types/import';

import { shortenQuotation } from './describeImportError';
import { ExpandableList } from './ExpandableList';
import { ImportPage } from './ImportPage';
import { PreviewCounts } from './PreviewCounts';
import { SampleCards } from './SampleCards';

const DATE_WARNING_CODES: readonly ImportWarning['code'][] = [
	'assumedPastDate',
	'assumedStartDate',
	'recurrenceStartsLater',
];

function WarningRow({ warning, fill }: { warning: ImportWarning; fill: ColorName }) {
	const { code, fileName, lineNumber, title, value } = warning;
	const t = useTranslator();
	const { formatDate } = useFormatter();
	const valueText = DATE_WARNING_CODES.includes(code) ? formatDate(value) : shortenQuotation(value);
	// An RRULE is not in the user's words, so it is not quoted.
	const isRrule = code === 'unsupportedRecurrence' && value.includes('=');
	const titleKey = fileName ? 'importing.preview.warningInFile' : 'importing.preview.warningAtLine';
	return (
		<DetailRow
			fill={fill}
			leading={<Icon name="triangle-exclamation" size={15} color="actionPrimary" />}
			title={lineNumber === null ? title : t(titleKey, { fileName, lineNumber, title })}
			detail={t(`importing.warnings.${isRrule ? 'unsupportedRrule' : code}`, { value: valueText })}
		/>
	);
}

interface CardsPreviewProps {
	preview: CardImportPreview;
	fileNames: string[];
	onConfirm: (preview: CardImportPreview) => void;
	onCancel: () => void;
}

export function CardsPreview({ preview, fileNames, onConfirm, onCancel }: CardsPreviewProps) {
	const t = useTranslator();
	const { rows, counts, presentTitles } = preview;
	const fileName = fileNames.join(', ');
	if (rows.cards.length === 0) {
		return (
			<EmptyState
				illustration="duplicates"
				title={t('importing.preview.nothingNewTitle')}
				message={
					presentTitles.length > 0
						? t('importing.preview.allPresent', { count: presentTitles.length })
						: t('importing.preview.noTasks', { fileName })
				}
				action={{ label: t('importing.otherSource'), onPress: onCancel }}
			/>
		);
	}

	// Omitted focus sessions need no decision per card, so one note covers them all.
	const warnings = rows.warnings.filter(warning => warning.code !== 'focusSessionsOmitted');
	const source = fileNames.length > 1 ? 'todoistProjects' : rows.format;
	return (
		<ImportPage
			headline={[
				{ text: t('common.cardCount', { count: getTotalCount(counts) }), color: 'actionComplete' },
				{ text: t('importing.preview.ready') },
			]}
			message={t(`importing.preview.from.${source}`, { fileName, fileCount: fileNames.length })}
			actions={[
				<ActionButton key="cancel" label={t('common.cancel')} variant="outline" color="textMuted" onPress={onCancel} />,
				<ActionButton
					key="confirm"
					label={t('importing.confirm')}
					color="actionComplete"
					onPress={() => onConfirm(preview)}
				/>,
			]}
		>
			<PreviewCounts rows={rows} counts={counts} />
			<ExpandableList
				title={t('importing.preview.toCheck', { count: warnings.length })}
				items={warnings}
				renderRow={(warning, fill) => <WarningRow warning={warning} fill={fill} />}
			/>
			<SampleCards rows={rows} />
			<ExpandableList
				title={t('importing.preview.present', { count: presentTitles.length })}
				items={presentTitles}
				renderRow={(title, fill) => (
					<DetailRow fill={fill} leading={<Icon name="clone" size={15} color="textMuted" />} title={title} />
				)}
			/>
		</ImportPage>
	);
}
