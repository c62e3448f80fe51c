import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CheckMark } from '@/components/ui/Checkbox';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useExport } from '@/hooks/useExport';
import { useTranslator } from '@/hooks/useTranslator';
import { EXPORTERS } from '@/services/backup/exporters';
import { EXPORT_FORMATS, type ExportFormat } from '@/types/backup';

import { BusyIndicator } from './BusyIndicator';
import { ErrorNote } from './ErrorNote';
import { LastBackupHeadline } from './LastBackupHeadline';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
	json: 'box-archive',
	markdown: 'list-check',
	csv: 'table',
	ical: 'calendar',
};

export function ExportForm() {
	const t = useTranslator();
	const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('json');
	const { isExporting, errorMessage, clearError, startExport } = useExport();

	function selectFormat(format: ExportFormat) {
		setSelectedFormat(format);
		clearError();
	}

	return (
		<>
			<ScreenScrollView>
				<LastBackupHeadline />
				<Section title={t('backup.export.format')}>
					{EXPORT_FORMATS.map(format => (
						<DetailRow
							key={format}
							role="radio"
							aria-checked={format === selectedFormat}
							leading={<Icon name={FORMAT_ICONS[format]} color="textMuted" />}
							title={t(`backup.export.formats.${format}.name`)}
							detail={t(`backup.export.formats.${format}.description`)}
							trailing={<CheckMark isChecked={format === selectedFormat} />}
							onPress={() => selectFormat(format)}
						/>
					))}
				</Section>
			</ScreenScrollView>
			{errorMessage !== null && <ErrorNote>{errorMessage}</ErrorNote>}
			<SegmentBar roundEdge="bottom">
				{isExporting ? (
					<BusyIndicator label={t('backup.export.preparing')} />
				) : (
					<ActionButton
						icon="file-export"
						label={t(`backup.export.formats.${selectedFormat}.action`)}
						onPress={() => startExport(EXPORTERS[selectedFormat])}
					/>
				)}
			</SegmentBar>
		</>
	);
}
