import { CatchUpSheet } from '@/components/catchUp/CatchUpSheet';
import type { Card } from '@/types/card';
import type { Moment } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { DealFilterSheet } from './DealFilterSheet';
import { HandSheet } from './HandSheet';
import { SnoozeSheet } from './SnoozeSheet';
import { SplitSheet } from './SplitSheet';
import { UndealtTodaySheet } from './UndealtTodaySheet';

/** A sheet about one card holds that card, so it stays open on it when a new day replaces the hand. */
export type TodaySheet =
	{ name: 'hand' | 'undealt' | 'catchUp' | 'dealFilter' } | { name: 'snooze' | 'split'; card: Card };

/** What each section of Today receives. They share one snapshot, so that they never disagree. */
export interface TodaySectionProps {
	tables: Tables;
	now: Moment;
	onOpenSheet: (sheet: TodaySheet) => void;
}

interface TodaySheetsProps {
	sheet: TodaySheet;
	/** Replaces the open sheet. Null closes it. */
	onChange: (sheet: TodaySheet | null) => void;
}

/** The one sheet that is open over Today. */
export function TodaySheets({ sheet, onChange }: TodaySheetsProps) {
	const closeSheet = () => onChange(null);
	switch (sheet.name) {
		case 'hand':
			return <HandSheet onOpenDealFilter={() => onChange({ name: 'dealFilter' })} onClose={closeSheet} />;
		case 'undealt':
			return <UndealtTodaySheet onOpenCatchUp={() => onChange({ name: 'catchUp' })} onClose={closeSheet} />;
		case 'catchUp':
			return <CatchUpSheet onClose={closeSheet} />;
		case 'dealFilter':
			return <DealFilterSheet onClose={closeSheet} />;
		case 'snooze':
			return <SnoozeSheet card={sheet.card} onClose={closeSheet} />;
		case 'split':
			return <SplitSheet card={sheet.card} onClose={closeSheet} />;
	}
}
