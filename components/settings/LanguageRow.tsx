import { useState } from 'react';

import { ChoiceDialog, type DialogChoice } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { updateSettings } from '@/services/settings/updateSettings';
import type { Settings } from '@/types/settings';

export function LanguageRow() {
	const t = useTranslator();
	const context = useAppContext();
	const selectedLanguage = useAppStore(state => state.tables.settings.language);
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	// Each language is named in itself, so that it can be found from the other.
	const choices: DialogChoice<Settings['language']>[] = [
		{ value: 'system', label: t('shell.settings.systemLanguage') },
		{ value: 'en', label: 'English' },
		{ value: 'zh-Hans', label: '简体中文' },
	];

	function selectLanguage(language: Settings['language']) {
		setIsDialogOpen(false);
		void updateSettings(context, { language });
	}

	return (
		<>
			<Row
				icon="language"
				label={t('shell.settings.language')}
				value={choices.find(choice => choice.value === selectedLanguage)?.label}
				onPress={() => setIsDialogOpen(true)}
			/>
			{isDialogOpen && (
				<ChoiceDialog
					title={t('shell.settings.language')}
					choices={choices}
					selectedValue={selectedLanguage}
					onSelect={selectLanguage}
					onClose={() => setIsDialogOpen(false)}
				/>
			)}
		</>
	);
}
