import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { EditScopeDialog } from '@/components/series/ScopeDialogs';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';
import { type CardForm, useCardForm } from '@/hooks/useCardForm';
import { useTranslator } from '@/hooks/useTranslator';
import type { Card, Step } from '@/types/card';

import { CardActions } from './CardActions';
import { EditorFields } from './EditorFields';
import { MissingCardState } from './MissingCardState';

/** Saves before the editor closes by any means, and asks before closing with changes that could not be saved. */
function LeaveGuard({ cardForm, hasUnsavedChanges }: { cardForm: CardForm; hasUnsavedChanges: boolean }) {
	const t = useTranslator();
	const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);

	usePreventRemove(hasUnsavedChanges, async ({ repeat }) => {
		const result = await cardForm.saveForm();
		if (result === 'saved') repeat();
		if (result === 'failed') setBlockedNavigation({ repeat });
	});

	if (blockedNavigation === null) return null;
	return (
		<ConfirmDialog
			title={t('editor.unsaved.title')}
			message={t('editor.unsaved.message')}
			confirmLabel={t('common.discard')}
			color="actionDelete"
			onConfirm={() => {
				setBlockedNavigation(null);
				cardForm.discardChanges();
				blockedNavigation.repeat();
			}}
			onClose={() => setBlockedNavigation(null)}
		/>
	);
}

function CardEditor({ card, steps }: { card: Card; steps: readonly Step[] }) {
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

interface CardEditorScreenProps {
	cardId: string;
	/** The card that `cardId` replaced when its rule changed. Undoing that change brings it back. */
	previousCardId?: string;
}

export function CardEditorScreen({ cardId, previousCardId }: CardEditorScreenProps) {
	const t = useTranslator();
	const lookup = useCard(cardId);
	if (lookup.state === 'found') return <CardEditor card={lookup.card} steps={lookup.steps} />;
	if (lookup.state === 'missing' && previousCardId) return <CardEditorScreen cardId={previousCardId} />;
	return (
		<Screen>
			<BackHeader title={t('editor.heading')} />
			{lookup.state === 'missing' && <MissingCardState />}
		</Screen>
	);
}
