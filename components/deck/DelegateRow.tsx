import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';
import type { Card } from '@/types/card';

import { DelegateSheet } from './DelegateSheet';

/** The editor's row that delegates an open card, or changes its delegate and follow-up date. */
export function DelegateRow({ card }: { card: Card }) {
	const t = useTranslator();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (card.status !== 'open') return null;
	return (
		<>
			<Row
				icon="user-clock"
				label={t('deck.delegate.row')}
				value={card.delegatedTo ?? t('deck.delegate.nobody')}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && <DelegateSheet card={card} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}
