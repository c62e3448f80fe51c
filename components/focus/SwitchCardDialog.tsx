import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAppContext } from '@/hooks/useAppContext';
import { useCard } from '@/hooks/useCard';
import { useTranslator } from '@/hooks/useTranslator';
import { stopFocus } from '@/services/focus/sessionActions';

/** Asks whether to stop the active session in favor of the card `cardId`. */
export function SwitchCardDialog({ cardId, onClose }: { cardId: string; onClose: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const { card } = useCard(cardId);
	if (card?.status !== 'open') return null;
	return (
		<ConfirmDialog
			title={t('focus.conflict.title')}
			message={t('focus.conflict.message', { title: card.title })}
			confirmLabel={t('focus.conflict.replace')}
			color="actionFocus"
			onConfirm={() => void stopFocus(context)}
			onClose={onClose}
		/>
	);
}
