import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CheckMark } from '@/components/ui/Checkbox';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useTranslator } from '@/hooks/useTranslator';
import type { SystemReminderList } from '@/types/adapters/import';

import { ImportPage } from './ImportPage';

interface ReminderListPickerProps {
	lists: SystemReminderList[];
	onConfirm: (selectedLists: SystemReminderList[]) => void;
	onCancel: () => void;
}

export function ReminderListPicker({ lists, onConfirm, onCancel }: ReminderListPickerProps) {
	const t = useTranslator();
	const [selectedLists, setSelectedLists] = useState(lists);
	const toggleList = (toggledList: SystemReminderList) =>
		setSelectedLists(lists.filter(list => selectedLists.includes(list) !== (list === toggledList)));

	if (lists.length === 0) {
		return (
			<EmptyState
				illustration="checklist"
				title={t('importing.reminders.emptyTitle')}
				message={t('importing.reminders.emptyBody')}
				action={{ label: t('importing.otherSource'), onPress: onCancel }}
			/>
		);
	}

	const disabledReason = selectedLists.length === 0 ? t('importing.reminders.noneSelected') : null;
	return (
		<ImportPage
			headline={[{ text: t('importing.reminders.headline') }]}
			message={t('importing.reminders.body')}
			actions={
				<ActionButton
					label={disabledReason ?? t('importing.reminders.preview')}
					disabledReason={disabledReason}
					onPress={() => onConfirm(selectedLists)}
				/>
			}
		>
			<Section>
				{lists.map(list => (
					<DetailRow
						key={list.id}
						role="checkbox"
						aria-checked={selectedLists.includes(list)}
						leading={<CheckMark isChecked={selectedLists.includes(list)} />}
						title={list.title}
						detail={t('importing.reminders.count', { count: list.reminders.length })}
						onPress={() => toggleList(list)}
					/>
				))}
			</Section>
		</ImportPage>
	);
}
