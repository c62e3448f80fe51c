import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFocusSession } from '@/hooks/useFocusSession';
import { useTranslator } from '@/hooks/useTranslator';

import { FocusEmptyState } from './FocusEmptyState';
import { FocusSetup } from './FocusSetup';
import { FocusSummary } from './FocusSummary';
import { FocusTimer } from './FocusTimer';
import { SwitchCardDialog } from './SwitchCardDialog';

interface FocusScreenProps {
	/** The card on which the user wants to start a session. */
	requestedCardId: string | undefined;
	/** Called when that session has started, or the user keeps the active one. */
	onRequestHandled: () => void;
}

export function FocusScreen({ requestedCardId, onRequestHandled }: FocusScreenProps) {
	const t = useTranslator();
	const view = useFocusSession();
	const isActive = view?.session.endedAt === null;

	function renderContent() {
		if (isActive) return <FocusTimer {...view} />;
		if (requestedCardId) return <FocusSetup cardId={requestedCardId} onStarted={onRequestHandled} />;
		return view ? <FocusSummary {...view} /> : <FocusEmptyState />;
	}

	function getHeaderDetail() {
		if (isActive) return t('common.duration.minutes', { minutes: view.session.plannedMin });
		if (requestedCardId || !view) return undefined;
		return t(view.session.completed ? 'focus.finished' : 'focus.stopped');
	}

	return (
		<Screen>
			<BackHeader
				title={t('focus.title')}
				detail={getHeaderDetail()}
				backIcon={isActive ? 'chevron-down' : 'xmark'}
				backLabel={isActive ? t('focus.minimize') : t('common.close')}
			/>
			{renderContent()}
			{isActive && requestedCardId && requestedCardId !== view.session.cardId && (
				<SwitchCardDialog cardId={requestedCardId} onClose={onRequestHandled} />
			)}
		</Screen>
	);
}
