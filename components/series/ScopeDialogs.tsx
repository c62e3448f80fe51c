import { ChoiceDialog } from '@/components/ui/Dialog';
import { useTranslator } from '@/hooks/useTranslator';
import type { DeleteScope, EditScope } from '@/types/recurrence';

interface ScopeDialogProps<Scope> {
	onSelect: (scope: Scope) => void;
	onClose: () => void;
}

export function EditScopeDialog({
	onSelect,
	onDiscard,
	onClose,
}: ScopeDialogProps<EditScope> & { onDiscard?: () => void }) {
	const t = useTranslator();
	return (
		<ChoiceDialog<EditScope | 'discard'>
			title={t('editor.scope.editTitle')}
			message={t('editor.scope.editMessage')}
			choices={[
				{ value: 'single', icon: 'calendar-day', label: t('editor.scope.single') },
				{ value: 'series', icon: 'forward', label: t('editor.scope.upcoming') },
				...(onDiscard
					? [{ value: 'discard', icon: 'xmark', color: 'textMuted', label: t('editor.scope.discard') } as const]
					: []),
			]}
			onSelect={value => (value === 'discard' ? onDiscard?.() : onSelect(value))}
			onClose={onClose}
		/>
	);
}

export function DeleteScopeDialog(props: ScopeDialogProps<DeleteScope>) {
	const t = useTranslator();
	return (
		<ChoiceDialog<DeleteScope>
			title={t('editor.scope.deleteTitle')}
			message={t('editor.scope.deleteMessage')}
			choices={[
				{ value: 'single', icon: 'calendar-day', label: t('editor.scope.single') },
				{ value: 'following', icon: 'forward', label: t('editor.scope.following') },
				{ value: 'series', icon: 'repeat', label: t('editor.scope.series') },
			]}
			{...props}
		/>
	);
}
