import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { DateReading } from '@/lib/import/csv/detectDateOrder';
import type { ImportError } from '@/lib/import/ImportError';
import type { DateOrder } from '@/types/import';

import { ImportPage } from './ImportPage';

interface DateOrderQuestionProps {
	/** The rejection of the first ambiguous date. */
	error: ImportError;
	readings: DateReading[];
	fileName: string;
	onChoose: (order: DateOrder) => void;
	onCancel: () => void;
}

export function DateOrderQuestion({ error, readings, fileName, onChoose, onCancel }: DateOrderQuestionProps) {
	const t = useTranslator();
	const { formatLongDate } = useFormatter();
	return (
		<ImportPage
			headline={[{ text: t('importing.dateOrder.headline') }, { text: error.value ?? '', color: 'actionSchedule' }]}
			message={t('importing.dateOrder.body', { lineNumber: error.lineNumber, fileName: error.fileName ?? fileName })}
			actions={<ActionButton label={t('common.cancel')} variant="outline" color="textMuted" onPress={onCancel} />}
		>
			<Section>
				{readings.map(({ order, date }) => (
					<DetailRow
						key={order}
						leading={<Icon name="calendar" color="actionSchedule" />}
						title={formatLongDate(date)}
						detail={t(`importing.dateOrder.${order}`)}
						trailing={<Icon name="chevron-right" size={13} color="textMuted" />}
						onPress={() => onChoose(order)}
					/>
				))}
			</Section>
		</ImportPage>
	);
}
