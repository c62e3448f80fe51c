import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import type { CardForm } from '@/hooks/useCardForm';
import { useTranslator } from '@/hooks/useTranslator';

/** Saves before the editor closes by any means, and asks before closing with changes that could not be saved. */
export function LeaveGuard({ cardForm, hasUnsavedChanges }: { cardForm: CardForm; hasUnsavedChanges: boolean }) {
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
