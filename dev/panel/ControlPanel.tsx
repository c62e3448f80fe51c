import { toLocalDate } from '@/lib/dates/localDate';
import type { Language } from '@/types/settings';

import { createSampleDeck, SAMPLE_SETTINGS } from '../sample/createSampleDeck';
import type { Seed } from '../writeSeed';
import { ClockControls } from './ClockControls';
import { FaultControls } from './FaultControls';
import { type ControlsProps, PanelButton, PanelSection } from './PanelControls';
import { SystemControls } from './SystemControls';

interface ControlPanelProps extends ControlsProps {
	/** Erases the installation and starts the app again, with `seed` if there is one. */
	onReinstall: (seed: Seed | null) => void;
}

export function ControlPanel({ fakes, onReinstall }: ControlPanelProps) {
	function loadSampleDeck(language: Language) {
		const rows = createSampleDeck(language, toLocalDate(new Date()));
		onReinstall({ rows, settings: { ...SAMPLE_SETTINGS, language } });
	}

	return (
		<>
			<PanelSection title="Data">
				<PanelButton label="Load English sample" onPress={() => loadSampleDeck('en')} />
				<PanelButton label="Load Chinese sample" onPress={() => loadSampleDeck('zh-Hans')} />
				<PanelButton label="Relaunch" onPress={() => void fakes.device.reloadApp()} />
				<PanelButton label="Reset to a fresh install" onPress={() => onReinstall(null)} />
			</PanelSection>
			<ClockControls fakes={fakes} />
			<SystemControls fakes={fakes} />
			<FaultControls fakes={fakes} />
		</>
	);
}
