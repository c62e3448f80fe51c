import { type ControlsProps, PanelCheckbox, PanelSection } from './PanelControls';

export function FaultControls({ fakes: { databaseFaults, device } }: ControlsProps) {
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
		</PanelSection>
	);
}
