import { type CardNotification, NOTIFICATION_ACTIONS } from '@/types/adapters/reminders';
import { format } from 'date-fns/format';

import { PanelButton, PanelList, PanelSection, type ControlsProps } from './PanelControls';

const LISTED_PENDING_COUNT = 4;

function describeNotification({ fireAt, body }: CardNotification): string {
	return `${format(fireAt, 'EEE d MMM HH:mm')} · ${body.title} · ${body.text}`;
}

export function RemindersControls({ fakes: { notifier, clock } }: ControlsProps) {
	const { pending, delivered, dailyNotification } = notifier;
	const [nextNotification] = pending;
	return (
		<>
			<PanelSection title="Fired notifications">
				<PanelList
					items={delivered.map(notification => (
						<>
							{describeNotification(notification)}
							<PanelButton label="Open" onPress={() => notifier.tapNotification(notification.id)} />
							{notification.body.cardId !== null &&
								NOTIFICATION_ACTIONS.map(action => (
									<PanelButton
										key={action}
										label={notifier.labels?.[action] ?? action}
										onPress={() => notifier.pressAction(notification.id, action)}
									/>
								))}
						</>
					))}
				/>
			</PanelSection>
			<PanelSection title="Scheduled notifications">
				<PanelList items={pending.slice(0, LISTED_PENDING_COUNT).map(describeNotification)} />
				{pending.length > LISTED_PENDING_COUNT && <p>and {pending.length - LISTED_PENDING_COUNT} more</p>}
				{dailyNotification && <p>{`Daily ${dailyNotification.time} · ${dailyNotification.title}`}</p>}
				{nextNotification && (
					<PanelButton label="Skip to the next one" onPress={() => clock.setNow(nextNotification.fireAt)} />
				)}
			</PanelSection>
		</>
	);
}
