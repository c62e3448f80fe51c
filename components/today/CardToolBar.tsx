import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useOpenFocus } from '@/hooks/useOpenFocus';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';

import type { TodaySheet } from './TodaySheets';

const TOOLS = [
	{ name: 'focus', icon: 'stopwatch', color: 'actionFocus' },
	{ name: 'snooze', icon: 'moon', color: 'actionSnooze' },
	{ name: 'split', icon: 'scissors', color: 'actionSplit' },
] as const;

type ToolName = (typeof TOOLS)[number]['name'];

/** Focus, Snooze and Split. They read the top card when pressed, so a swipe does not render them. */
export function CardToolBar({ onOpenSheet }: { onOpenSheet: (sheet: TodaySheet) => void }) {
	const t = useTranslator();
	const { store } = useAppContext();
	const openFocus = useOpenFocus();

	function openTool(name: ToolName) {
		const { tables, planningDate } = store.getState();
		const [card] = summarizeHand(tables, planningDate).openCards;
		if (!card) return;
		if (name === 'focus') openFocus(card.id);
		else onOpenSheet({ name, card });
	}

	return (
		<SegmentBar>
			{TOOLS.map(({ name, icon, color }) => (
				<SegmentButton
					key={name}
					icon={icon}
					iconColor={color}
					label={t(`today.${name}`)}
					onPress={() => openTool(name)}
				/>
			))}
		</SegmentBar>
	);
}
