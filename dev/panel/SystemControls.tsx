import type { DeviceLocale } from '@/types/adapters/core';
import { PERMISSION_NAMES, type PermissionStatus } from '@/types/adapters/permissions';

import { PHONE_LOCALES } from '../phoneLocales';
import { type ControlsProps, PanelCheckbox, PanelSection, PanelSelect } from './PanelControls';

const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];
const BROWSER_LOCALE_OPTION = 'browser';
const LOCALES_BY_TAG = new Map<string | undefined, DeviceLocale>(
	Object.values(PHONE_LOCALES).map(locale => [locale.languageTags[0], locale]),
);

function toSentenceCase(camelCaseName: string): string {
	const words = camelCaseName.replace(/[A-Z]/g, ' $&').toLowerCase();
	return `${words.charAt(0).toUpperCase()}${words.slice(1)}`;
}

/** The phone's own settings. */
export function SystemControls({ fakes: { device, lifecycle, permissions } }: ControlsProps) {
	// A user leaves the app to change a system setting, and the app reads the change on its return.
	function changeInBackground(applyChange: () => void) {
		lifecycle.setForeground(false);
		applyChange();
		lifecycle.setForeground(true);
	}

	return (
		<PanelSection title="Phone settings">
			<PanelSelect
				label="Language"
				value={device.localeOverride?.languageTags[0] ?? BROWSER_LOCALE_OPTION}
				options={[BROWSER_LOCALE_OPTION, ...Object.values(PHONE_LOCALES).flatMap(locale => locale.languageTags)]}
				onChange={tag => changeInBackground(() => (device.localeOverride = LOCALES_BY_TAG.get(tag) ?? null))}
			/>
			<PanelCheckbox
				label="App in foreground"
				value={lifecycle.isForeground()}
				onChange={isForeground => lifecycle.setForeground(isForeground)}
			/>
			{PERMISSION_NAMES.map(name => (
				<PanelSelect
					key={name}
					label={toSentenceCase(name)}
					value={permissions.statuses[name] ?? 'undetermined'}
					options={PERMISSION_STATUSES}
					onChange={status => changeInBackground(() => Object.assign(permissions.statuses, { [name]: status }))}
				/>
			))}
		</PanelSection>
	);
}
