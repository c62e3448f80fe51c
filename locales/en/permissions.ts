export const permissions = {
	notificationsOff: 'Notifications are off, so Handful can’t remind you.',
	notificationsRefused: 'Reminders are off. You can turn them on in Settings.',
	exactAlarmsOff: 'Reminders can be up to an hour late until you allow “Alarms & reminders”.',
	locationOff: 'Handful can’t use your precise location. You can still type coordinates.',
	backgroundLocationOff: 'Place reminders are off. They need precise location, allowed all the time.',
};
