import { useRouter } from 'expo-router';

import { ChoiceRow } from '@/components/today/ChoiceRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TRIAGE_BATCH_SIZE } from '@/config/triage';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { isLate } from '@/lib/cards/deadline';
import { distributePlannedDates } from '@/lib/deal/distributePlannedDates';
import { isReturnAfterAbsence } from '@/lib/deal/todayBanner';
import { listUndealtTodayCards } from '@/lib/deal/undealtCards';
import { clearMissedPlans, distributeMissedPlans } from '@/services/hand/catchUp';

/** The three ways to deal with missed plans. After an absence it is titled "Welcome back". */
export function CatchUpSheet({ onClose }: { onClose: () => void }) {
	const { t, today, formatDate } = useFormatter();
	const context = useAppContext();
	const router = useRouter();
	const assignments = useTables(distributePlannedDates);
	const dealSize = useTables(tables => tables.settings.dealSize);
	const isReturn = useAppStore(state => isReturnAfterAbsence({ flags: state.flags, now: state }));
	const lateCount = useAppStore(
		state => listUndealtTodayCards(state.tables, state.planningDate).filter(card => isLate(card, state)).length,
	);
	const lastDate = assignments.reduce((latest, { date }) => (date > latest ? date : latest), today);
	const summary = t(isReturn ? 'today.catchUp.returnMessage' : 'today.catchUp.message', { count: assignments.length });

	function closeAndRunAction(action: () => unknown) {
		onClose();
		void action();
	}

	return (
		<Sheet
			title={t(isReturn ? 'today.catchUp.returnTitle' : 'today.catchUp.title')}
			message={lateCount > 0 ? t('today.catchUp.withLateCount', { summary, count: lateCount }) : summary}
			actions={<ActionButton variant="outline" color="textMuted" label={t('today.catchUp.cancel')} onPress={onClose} />}
			onClose={onClose}
		>
			<Section>
				<ChoiceRow
					icon="calendar-week"
					color="actionSchedule"
					title={t('today.catchUp.distribute')}
					description={t('today.catchUp.distributeDescription', { dealSize, date: formatDate(lastDate) })}
					onPress={() => closeAndRunAction(() => distributeMissedPlans(context))}
				/>
				<ChoiceRow
					icon="layer-group"
					color="actionPrimary"
					title={t('today.catchUp.clear')}
					description={t('today.catchUp.clearDescription')}
					onPress={() => closeAndRunAction(() => clearMissedPlans(context))}
				/>
				<ChoiceRow
					icon="inbox"
					color="actionSnooze"
					title={t('today.catchUp.triage')}
					description={t('today.catchUp.triageDescription', { batchSize: TRIAGE_BATCH_SIZE })}
					onPress={() =>
						closeAndRunAction(() => router.navigate({ pathname: '/triage', params: { source: 'missedPlans' } }))
					}
				/>
			</Section>
		</Sheet>
	);
}
