import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { useAdapters } from '@/hooks/useAdapters';
import { useTranslator } from '@/hooks/useTranslator';

import { ImportPage } from './ImportPage';

const FILE_SOURCES = [
	{ name: 'todoist', icon: 'layer-group', color: 'actionDelete' },
	{ name: 'ticktick', icon: 'circle-check', color: 'actionSchedule' },
	{ name: 'csv', icon: 'table', color: 'actionComplete' },
	{ name: 'backup', icon: 'box-archive', color: 'actionPrimary' },
] as const;

interface ImportSourcesProps {
	onChooseFile: () => void;
	onChooseReminders: () => void;
}

export function ImportSources({ onChooseFile, onChooseReminders }: ImportSourcesProps) {
	const t = useTranslator();
	const { systemReminderStore } = useAdapters();
	const chevron = <Icon name="chevron-right" size={13} color="textMuted" />;
	return (
		<ImportPage
			headline={[
				{ text: t('importing.sources.headline'), color: 'actionPrimary' },
				{ text: t('importing.sources.headlineEnd') },
			]}
			message={t('importing.sources.body')}
			actions={<ActionButton label={t('importing.sources.chooseFile')} icon="folder-open" onPress={onChooseFile} />}
		>
			{systemReminderStore.isAvailable() && (
				<Section title={t('importing.sources.appsTitle')}>
					<DetailRow
						leading={<Icon name="list-ul" color="actionSnooze" />}
						title={t('importing.sources.reminders')}
						detail={t('importing.sources.remindersHint')}
						trailing={chevron}
						onPress={onChooseReminders}
					/>
				</Section>
			)}
			<Section title={t('importing.sources.filesTitle')}>
				{FILE_SOURCES.map(({ name, icon, color }) => (
					<DetailRow
						key={name}
						leading={<Icon name={icon} color={color} />}
						title={t(`importing.sources.${name}`)}
						detail={t(`importing.sources.${name}Hint`)}
						trailing={chevron}
						onPress={onChooseFile}
					/>
				))}
			</Section>
		</ImportPage>
	);
}
