import { useShallow } from 'zustand/react/shallow';

import { findLocationReminder, findRule, listSteps } from '@/lib/cards/findCard';
import type { CardRelations } from '@/lib/format/describeCard';
import type { Card } from '@/types/card';

import { useAppStore } from './useAppStore';

export function useCardRelations(card: Card): CardRelations {
	return useAppStore(
		useShallow(({ tables, planningDate: date }) => {
			const steps = listSteps(tables, date, card);
			return {
				stepCount: steps.length,
				doneStepCount: steps.filter(step => step.done).length,
				rule: findRule(tables, card),
				locationLabel: findLocationReminder(tables, date, card)?.label,
			};
		}),
	);
}
