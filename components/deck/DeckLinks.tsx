import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

const LINKS = [
	{ href: '/snoozed', labelKey: 'deck.snoozed.title', icon: 'moon' },
	{ href: '/waiting', labelKey: 'deck.waiting.title', icon: 'user-clock' },
	{ href: '/triage', labelKey: 'triage.title', icon: 'inbox' },
	{ href: '/deleted', labelKey: 'deck.deleted.title', icon: 'fire' },
] as const;

export function DeckLinks() {
	const t = useTranslator();
	const { isCompact } = useTheme();
	const router = useRouter();
	return (
		<SegmentBar>
			{LINKS.map(({ href, labelKey, icon }) => (
				<SegmentButton key={href} label={t(labelKey)} onPress={() => router.navigate(href)} style={styles.link}>
					{!isCompact && <Icon name={icon} size={13} color="textMuted" />}
					<Text variant="label" size={14} color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
						{t(labelKey)}
					</Text>
				</SegmentButton>
			))}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	link: { flexBasis: 'auto', gap: 6 },
});
