import { EditScopeDialog } from '@/components/series/ScopeDialogs';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCardForm } from '@/hooks/useCardForm';
import { useTranslator } from '@/hooks/useTranslator';
import type { Card, Step } from '@/types/card';

import { CardActions } from './CardActions';
import { EditorFields } from './EditorFields';
import { LeaveGuard } from './LeaveGuard';

export function CardEditor({ card, steps }: { card: Card; steps: readonly Step[] }) {
	const t = useTranslator();
	const { cardForm, status, resolveScope } = useCardForm(card, steps);
	return (
		<Screen>
			<BackHeader title={t('editor.heading')} detail={t(`editor.${status}`)} />
			<EditorFields card={card} steps={steps} cardForm={cardForm} />
			<CardActions card={card} cardForm={cardForm} />
			<LeaveGuard cardForm={cardForm} hasUnsavedChanges={status !== 'saved'} />
			{resolveScope && (
				<EditScopeDialog
					onSelect={resolveScope}
					onDiscard={() => resolveScope('discard')}
					onClose={() => resolveScope(null)}
				/>
			)}
		</Screen>
	);
}
