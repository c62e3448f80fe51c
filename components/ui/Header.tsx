import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SIZES, SPACING } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Segment } from './Segment';
import { SegmentBar, useSegmentShape } from './SegmentBar';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

/** The text segment of a header's `SegmentBar`. The toast appears in its place, so it must hold no control. */
export function HeaderTitle({ children }: { children: ReactNode }) {
	const { colors } = useTheme();
	return (
		<ToastSlot style={[useSegmentShape(), { backgroundColor: colors.surface }]}>
			<View style={styles.title}>{children}</View>
		</ToastSlot>
	);
}

interface TabHeaderProps {
	title: string;
	detail?: string;
	detailIcon?: IconName;
}

function LinkButton({ icon, label, href }: { icon: IconName; label: string; href: Href }) {
	const router = useRouter();
	return <IconButton icon={icon} label={label} onPress={() => router.navigate(href)} />;
}

export function TabHeader({ title, detail, detailIcon }: TabHeaderProps) {
	const t = useTranslator();
	return (
		<SegmentBar roundEdge="top">
			<HeaderTitle>
				<Text role="heading" variant="label" numberOfLines={1}>
					{title}
				</Text>
				{detailIcon && <Icon name={detailIcon} color="textMuted" />}
				<Text variant="label" color="textMuted" numberOfLines={1} adjustsFontSizeToFit style={styles.shrinkable}>
					{detail}
				</Text>
			</HeaderTitle>
			<LinkButton icon="magnifying-glass" label={t('common.search')} href="/search" />
			<LinkButton icon="gear" label={t('common.settings')} href="/settings" />
		</SegmentBar>
	);
}

interface BackHeaderProps {
	title?: string;
	/** Right-aligned status text. */
	detail?: string;
	backIcon?: IconName;
	backLabel?: string;
	/** Defaults to leaving the route. */
	onBack?: () => void;
	/** Replaces the title and the detail, for example with an input. The screen then needs its own `ToastSlot`. */
	children?: ReactNode;
}

export function BackHeader({ title, detail, backIcon = 'chevron-left', backLabel, onBack, children }: BackHeaderProps) {
	const t = useTranslator();
	const goBack = useGoBack();
	return (
		<SegmentBar roundEdge="top">
			<IconButton icon={backIcon} label={backLabel ?? t('common.back')} onPress={() => (onBack ?? goBack)()} />
			{children ? (
				<Segment fill="surface" style={styles.title}>
					{children}
				</Segment>
			) : (
				<HeaderTitle>
					<Text role="heading" variant="label" numberOfLines={1} style={styles.backTitle}>
						{title}
					</Text>
					<Text variant="label" color="textMuted" numberOfLines={1}>
						{detail}
					</Text>
				</HeaderTitle>
			)}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	title: {
		minHeight: SIZES.segment,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-start',
		gap: SPACING.groupGap,
		paddingHorizontal: SPACING.inset,
	},
	shrinkable: { flexShrink: 1 },
	backTitle: { flex: 1 },
});
