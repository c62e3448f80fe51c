import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';
import { useTranslator } from '@/hooks/useTranslator';

import { CardEditor } from './CardEditor';
import { MissingCardState } from './MissingCardState';

export function CardEditorScreen({ cardId }: { cardId: string }) {
	const t = useTranslator();
	const lookup = useCard(cardId);
	if (lookup.state === 'found') return <CardEditor card={lookup.card} steps={lookup.steps} />;
	return (
		<Screen>
			<BackHeader title={t('editor.heading')} />
			{lookup.state === 'missing' && <MissingCardState />}
		</Screen>
	);
}
