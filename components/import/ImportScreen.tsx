import { usePreventRemove } from 'expo-router';

import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useImportFlow, type ImportFlow } from '@/hooks/useImportFlow';
import { useTranslator } from '@/hooks/useTranslator';

import { BackupPreview } from './BackupPreview';
import { CardsPreview } from './CardsPreview';
import { ColumnMatchForm } from './ColumnMatchForm';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFailureView } from './ImportFailureView';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportSources } from './ImportSources';
import { ReminderListPicker } from './ReminderListPicker';
import { RemindersDenied } from './RemindersDenied';

function ImportStageView({ flow }: { flow: ImportFlow }) {
	const { stage, fileNames } = flow;
	const [fileName = ''] = fileNames;
	switch (stage.name) {
		case 'sources':
			return <ImportSources onChooseFile={flow.chooseFiles} onChooseReminders={flow.chooseReminders} />;
		case 'remindersDenied':
			return <RemindersDenied onGranted={flow.chooseReminders} />;
		case 'reminderLists':
			return (
				<ReminderListPicker lists={stage.lists} onConfirm={flow.selectReminderLists} onCancel={flow.showSources} />
			);
		case 'reading':
			return <ImportProgress fraction={null} />;
		case 'columnMatch':
			return <ColumnMatchForm initialMatch={stage.match} fileName={fileName} onConfirm={flow.applyColumnMatch} />;
		case 'dateOrder':
			return (
				<DateOrderQuestion
					error={stage.error}
					readings={stage.readings}
					fileName={fileName}
					onChoose={flow.applyDateOrder}
					onCancel={flow.showSources}
				/>
			);
		case 'writing':
			return <ImportProgress fraction={stage.fraction} />;
		case 'result':
			return <ImportResult outcome={stage.outcome} onImportMore={flow.showSources} />;
		case 'failure':
			return <ImportFailureView failure={stage.failure} fileNames={fileNames} onMatchColumns={flow.showColumnMatch} />;
		case 'preview':
			return stage.preview.kind === 'cards' ? (
				<CardsPreview
					preview={stage.preview}
					fileNames={fileNames}
					onConfirm={flow.addCards}
					onCancel={flow.showSources}
				/>
			) : (
				<BackupPreview
					preview={stage.preview}
					fileName={fileName}
					onMerge={flow.mergeBackup}
					onReplace={flow.replaceWithBackup}
					onCancel={flow.showSources}
				/>
			);
	}
}

export function ImportScreen() {
	const t = useTranslator();
	const flow = useImportFlow();
	const stageName = flow.stage.name;
	const isBusy = stageName === 'reading' || stageName === 'writing';
	const leavesRouteOnBack = stageName === 'sources' || stageName === 'result';
	useAndroidBackButton(!isBusy && !leavesRouteOnBack, flow.goBack);
	// A write that fails after the screen has closed would go unreported.
	usePreventRemove(stageName === 'writing', () => {});
	return (
		<Screen>
			{!isBusy && <BackHeader title={t('importing.title')} onBack={leavesRouteOnBack ? undefined : flow.goBack} />}
			<ImportStageView flow={flow} />
		</Screen>
	);
}
