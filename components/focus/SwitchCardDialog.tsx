import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAppContext } from '@/hooks/useAppContext';
import { useCard } from '@/hooks/useCard';
import { stopFocus } from '@/services/focus/sessionActions';

/** Asks whether to stop the active session in favor of the card `cardId`. */
export function SwitchCardDialog({ cardId, onClose }: { cardId: string; onClose: () => void }) {
	const { t } = useTranslation();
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
