import { DetailRow } from '@/components/ui/DetailRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';
import type { DatabaseSnapshot, SnapshotReason } from '@/types/backup';

const REASON_ICONS: Record<SnapshotReason, IconName> = {
	daily: 'calendar-day',
	import: 'file-import',
	restore: 'clock-rotate-left',
	migration: 'circle-up',
	clock: 'hourglass-half',
	salvage: 'life-ring',
};

interface SnapshotRowProps {
	snapshot: DatabaseSnapshot;
	fill?: ColorName;
	onPress: () => void;
}

export function SnapshotRow({ snapshot: { createdAt, reason, cardCount }, fill, onPress }: SnapshotRowProps) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	return (
		<DetailRow
			leading={<Icon name={REASON_ICONS[reason]} color="textMuted" />}
			fill={fill}
			title={formatInstant(createdAt)}
			detail={`${t(`backup.snapshots.reasons.${reason}`)} · ${t('common.cardCount', { count: cardCount })}`}
			trailing={<Icon name="rotate-left" color="actionComplete" />}
			onPress={onPress}
		/>
	);
}
