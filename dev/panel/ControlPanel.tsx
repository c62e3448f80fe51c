import { toLocalDate } from '@/lib/dates/localDate';
import type { Language } from '@/types/settings';

import type { Preview } from '../createPreview';
import { createSampleDeck, SAMPLE_SETTINGS } from '../sample/createSampleDeck';
import type { Seed } from '../writeSeed';
import { CalendarControls } from './CalendarControls';
import { CaptureControls } from './CaptureControls';
import { ClockControls } from './ClockControls';
import { FaultControls } from './FaultControls';
import { FocusControls } from './FocusControls';
import { LocationControls } from './LocationControls';
import { PanelButton, PanelSection } from './PanelControls';
import { RemindersControls } from './RemindersControls';
import { SystemControls } from './SystemControls';

/** What the owner of the sample deck granted on adding its times and its place. */
const SAMPLE_PERMISSIONS: Seed['permissions'] = {
	notifications: 'granted',
	exactAlarms: 'granted',
	location: 'granted',
	backgroundLocation: 'granted',
};

interface ControlPanelProps {
	preview: Preview;
	/** Erases the installation and starts the app again, with `seed` if there is one. */
	onReinstall: (seed: Seed | null) => void;
}

export function ControlPanel({ preview: { fakes, router }, onReinstall }: ControlPanelProps) {
	function loadSampleDeck(language: Language) {
		const rows = createSampleDeck(language, toLocalDate(new Date()));
		onReinstall({ rows, settings: { ...SAMPLE_SETTINGS, language }, permissions: SAMPLE_PERMISSIONS });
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
			<CaptureControls fakes={fakes} router={router} />
			<RemindersControls fakes={fakes} />
			<LocationControls fakes={fakes} />
			<FocusControls fakes={fakes} />
			<CalendarControls fakes={fakes} />
		</>
	);
}
