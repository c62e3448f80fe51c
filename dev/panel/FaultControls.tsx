import { type ControlsProps, PanelCheckbox, PanelSection } from './PanelControls';

export function FaultControls({ fakes: { databaseFaults, device, externalStorage } }: ControlsProps) {
	function setOpenFailing(isOpenFailing: boolean) {
		Object.assign(databaseFaults, { isOpenFailing });
		if (isOpenFailing) void device.reloadApp();
	}

	return (
		<PanelSection title="Faults">
			<PanelCheckbox
				label="Next write fails"
				value={databaseFaults.isNextWriteFailing}
				onChange={isNextWriteFailing => Object.assign(databaseFaults, { isNextWriteFailing })}
			/>
			<PanelCheckbox label="Database fails to open" value={databaseFaults.isOpenFailing} onChange={setOpenFailing} />
			<PanelCheckbox
				label="Backup directory is missing"
				value={externalStorage.isDirectoryMissing}
				onChange={isDirectoryMissing => Object.assign(externalStorage, { isDirectoryMissing })}
			/>
			<PanelCheckbox
				label="Backup directory is full"
				value={externalStorage.isFull}
				onChange={isFull => Object.assign(externalStorage, { isFull })}
			/>
		</PanelSection>
	);
}
