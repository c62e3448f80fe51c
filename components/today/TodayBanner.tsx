import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { BANNER_DISMISSED_FLAGS } from '@/config/today';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getHandCardIds } from '@/lib/deal/hand';
import { type DismissibleBanner, selectTodayBanner, type TimedCardBanner } from '@/lib/deal/todayBanner';
import type { Formatter } from '@/lib/format/createFormatter';
import { setFlag } from '@/services/app/flags';
import { BACKUP_ROUTE, selectBackupNotice } from '@/services/backup/backupNotice';
import { completeCard } from '@/services/cards/completeCard';
import { moveCardToTop } from '@/services/hand/addCardToHand';
import { selectIsClosed } from '@/store/selectors';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

import type { TodaySectionProps } from './TodaySheets';

const BANNER_STYLES = {
	catchUp: { icon: 'mug-hot', color: 'actionPrimary' },
	nextHand: { icon: 'clone', color: 'actionSchedule' },
	triage: { icon: 'inbox', color: 'actionSnooze' },
	backup: { icon: 'box-archive', color: 'actionSplit' },
} as const;

interface BannerButtonProps {
	icon: IconName;
	color: ColorName;
	/** Present when `title` is a card's. */
	time?: string;
	title: string;
	detail: string;
	onPress: () => void;
}

/** One line. A card's title is truncated before its detail, which a compact window leaves out. */
function BannerButton({ icon, color, time, title, detail, onPress }: BannerButtonProps) {
	const { isCompact } = useTheme();
	const isCard = time !== undefined;
	const textProps = {
		variant: 'rowTitle',
		size: isCompact ? 16 : 17,
		numberOfLines: 1,
		maxFontSizeMultiplier: 1,
	} as const;
	return (
		<SegmentButton label={[time, title, detail].filter(Boolean).join(', ')} onPress={onPress} style={styles.button}>
			<Icon name={icon} size={16} color={color} />
			{isCard && (
				<Text {...textProps} color={color} style={styles.fixedText}>
					{time}
				</Text>
			)}
			<Text {...textProps} style={isCard ? styles.truncatedText : styles.fixedText}>
				{title}
			</Text>
			{!(isCard && isCompact) && (
				<Text {...textProps} color="textMuted" style={isCard ? styles.fixedText : styles.truncatedText}>
					{detail}
				</Text>
			)}
		</SegmentButton>
	);
}

/** More than an hour after the time it gives whole hours, so that the title keeps its room. */
function describeMinutesUntil(minutesUntil: number, { t }: Formatter): string {
	if (minutesUntil === 0) return t('today.banner.now');
	const minutes = Math.abs(minutesUntil);
	const duration =
		minutes <= 60 || minutesUntil > 0
			? t('common.duration.minutes', { minutes })
			: t('common.duration.hours', { hours: Math.floor(minutes / 60) });
	return t(minutesUntil > 0 ? 'today.banner.ahead' : 'today.banner.passed', { duration });
}

function TimedCardBar({ card, time, minutesUntil }: TimedCardBanner) {
	const formatter = useFormatter();
	const context = useAppContext();
	const router = useRouter();

	function showCard() {
		const state = context.store.getState();
		const isInHand = getHandCardIds(state.tables, state.planningDate).includes(card.id);
		// After closing time no card joins the hand, so it opens in the editor.
		if (isInHand || !selectIsClosed(state)) void moveCardToTop(context, card.id);
		else router.navigate({ pathname: '/card/[id]', params: { id: card.id } });
	}

	return (
		<SegmentBar>
			<BannerButton
				icon="clock"
				color="actionSchedule"
				time={formatter.formatTime(time)}
				title={card.title}
				detail={describeMinutesUntil(minutesUntil, formatter)}
				onPress={showCard}
			/>
			<IconButton
				icon="check"
				color="actionComplete"
				fill="surfaceLow"
				label={formatter.t('today.banner.complete', { title: card.title })}
				onPress={() => void completeCard(context, card.id)}
			/>
		</SegmentBar>
	);
}

function DismissibleBar({ banner, onOpenCatchUp }: { banner: DismissibleBanner; onOpenCatchUp: () => void }) {
	const t = useTranslator();
	const { today } = useFormatter();
	const context = useAppContext();
	const router = useRouter();
	const textKey = banner.kind === 'backup' ? (`backup.${banner.notice}` as const) : banner.kind;
	const count = 'cardCount' in banner ? banner.cardCount : 0;
	const title = t(`today.banner.${textKey}.title`);
	const actions = {
		catchUp: onOpenCatchUp,
		nextHand: () => router.navigate('/tomorrow'),
		triage: () => router.navigate('/triage'),
		backup: () => router.navigate(BACKUP_ROUTE),
	};

	return (
		<SegmentBar>
			<BannerButton
				{...BANNER_STYLES[banner.kind]}
				title={title}
				detail={t(`today.banner.${textKey}.detail`, { count })}
				onPress={actions[banner.kind]}
			/>
			<IconButton
				icon="xmark"
				color="textMuted"
				fill="surfaceLow"
				label={t('today.banner.dismiss', { title })}
				onPress={() => void setFlag(context, BANNER_DISMISSED_FLAGS[banner.kind], today)}
			/>
		</SegmentBar>
	);
}

/** The one line under the counters. `selectTodayBanner` decides what it shows. */
export function TodayBanner({ tables, now, onOpenSheet }: TodaySectionProps) {
	const flags = useAppStore(state => state.flags);
	const backupNotice = useAppStore(selectBackupNotice);
	const banner = selectTodayBanner({ tables, now, flags, backupNotice });

	if (banner === null) return null;
	if (banner.kind === 'timedCard') return <TimedCardBar key={banner.card.id} {...banner} />;
	return <DismissibleBar key={banner.kind} banner={banner} onOpenCatchUp={() => onOpenSheet({ name: 'catchUp' })} />;
}

const styles = StyleSheet.create({
	button: { justifyContent: 'flex-start', paddingHorizontal: SPACING.screenMargin },
	truncatedText: { flexShrink: 1 },
	fixedText: { flexShrink: 0 },
});
