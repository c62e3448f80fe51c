import { useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useWeekPage } from '@/hooks/useCalendarItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { Holiday } from '@/lib/calendar/holidays';
import type { LocalDate } from '@/types/dates';

import type { CalendarActions } from './CalendarActions';
import { DayList, useDayDetail } from './DayList';

const ESTIMATED_ROW_HEIGHT = 66;
const MAX_LIST_HEIGHT_RATIO = 0.55;

interface DaySheetProps {
	date: LocalDate;
	holiday: Holiday | undefined;
	actions: CalendarActions;
	onClose: () => void;
}

export function DaySheet({ date, holiday, actions, onClose }: DaySheetProps) {
	const t = useTranslator();
	const { formatLongDate } = useFormatter();
	const windowHeight = useWindowDimensions().height;
	const items = useWeekPage(date).itemsByDate.get(date) ?? [];
	const listHeight = Math.min(Math.max(1, items.length) * ESTIMATED_ROW_HEIGHT, windowHeight * MAX_LIST_HEIGHT_RATIO);

	function addCard() {
		onClose();
		actions.addCard(date, null);
	}

	return (
		<Sheet
			title={formatLongDate(date)}
			message={useDayDetail(date, holiday)}
			isScrollable={false}
			actions={<ActionButton icon="plus" label={t('common.addCard')} onPress={addCard} />}
			onClose={onClose}
		>
			<View style={{ height: listHeight, flexShrink: 1 }}>
				<DayList items={items} actions={actions} rowFill="surface" />
			</View>
		</Sheet>
	);
}
