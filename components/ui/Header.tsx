import { type Href, useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Segment } from './Segment';
import { SegmentBar } from './SegmentBar';
import { Text } from './Text';

interface TabHeaderProps {
	title: string;
	detail?: string;
	detailIcon?: IconName;
}

const LinkButton = memo(function LinkButton({ icon, label, href }: { icon: IconName; label: string; href: Href }) {
	const router = useRouter();
	return <IconButton icon={icon} label={label} onPress={() => router.navigate(href)} />;
});

export const TabHeader = memo(function TabHeader({ title, detail, detailIcon }: TabHeaderProps) {
	const t = useTranslator();
	return (
		<SegmentBar roundEdge="top">
			<Segment fill="surface" style={styles.titleSegment}>
				<Text role="heading" variant="label" numberOfLines={1}>
					{title}
				</Text>
				{detailIcon && <Icon name={detailIcon} color="textMuted" />}
				<Text variant="label" color="textMuted" numberOfLines={1} adjustsFontSizeToFit style={styles.shrinkable}>
					{detail}
				</Text>
			</Segment>
			<LinkButton icon="magnifying-glass" label={t('common.search')} href="/search" />
			<LinkButton icon="gear" label={t('common.settings')} href="/settings" />
		</SegmentBar>
	);
});

interface BackHeaderProps {
	title?: string;
	/** Right-aligned status text. */
	detail?: string;
	backIcon?: IconName;
	backLabel?: string;
	/** Defaults to leaving the route. */
	onBack?: () => void;
	/** Replaces the title and the detail, for example with an input. */
	children?: ReactNode;
}

export function BackHeader({ title, detail, backIcon = 'chevron-left', backLabel, onBack, children }: BackHeaderProps) {
	const t = useTranslator();
	const goBack = useGoBack();
	return (
		<SegmentBar roundEdge="top">
			<IconButton icon={backIcon} label={backLabel ?? t('common.back')} onPress={() => (onBack ?? goBack)()} />
			<Segment fill="surface" style={styles.titleSegment}>
				{children ?? (
					<>
						<Text role="heading" variant="label" numberOfLines={1} style={styles.backTitle}>
							{title}
						</Text>
						<Text variant="label" color="textMuted" numberOfLines={1}>
							{detail}
						</Text>
					</>
				)}
			</Segment>
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	titleSegment: { justifyContent: 'flex-start', paddingHorizontal: SPACING.inset },
	shrinkable: { flexShrink: 1 },
	backTitle: { flex: 1 },
});
