import type { CardNotification } from '@/types/adapters/reminders';
import { format } from 'date-fns/format';

import { PanelButton, PanelList, PanelSection, type ControlsProps } from './PanelControls';

const LISTED_PENDING_COUNT = 4;

function describeNotification({ fireAt, body }: CardNotification): string {
	return `${format(fireAt, 'EEE d MMM HH:mm')} · ${body.title} · ${body.text}`;
}

export function RemindersControls({ fakes: { notifier, clock } }: ControlsProps) {
	const { pending, delivered } = notifier;
	const [nextNotification] = pending;
	return (
		<>
			<PanelSection title="Fired notifications">
				<PanelList
					items={delivered.map(notification => (
						<>
							{describeNotification(notification)}
							<PanelButton label="Open" onPress={() => notifier.tapNotification(notification.id)} />
							<PanelButton label="Done" onPress={() => notifier.pressAction(notification.id, 'complete')} />
							<PanelButton label="Tomorrow" onPress={() => notifier.pressAction(notification.id, 'postpone')} />
						</>
					))}
				/>
			</PanelSection>
			<PanelSection title="Scheduled notifications">
				<PanelList items={pending.slice(0, LISTED_PENDING_COUNT).map(describeNotification)} />
				{pending.length > LISTED_PENDING_COUNT && <p>and {pending.length - LISTED_PENDING_COUNT} more</p>}
				{nextNotification && (
					<PanelButton label="Skip to the next one" onPress={() => clock.setNow(nextNotification.fireAt)} />
				)}
			</PanelSection>
		</>
	);
}
