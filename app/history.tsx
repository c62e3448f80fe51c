import { useLocalSearchParams } from 'expo-router';

import { MonthHistory } from '@/components/review/MonthHistory';
import { Screen } from '@/components/ui/Screen';

export default function HistoryScreen() {
	const { date } = useLocalSearchParams<{ date?: string }>();
	return (
		<Screen>
			<MonthHistory key={date} initialDate={date} />
		</Screen>
	);
}
