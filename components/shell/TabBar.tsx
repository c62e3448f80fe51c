import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Animated, StyleSheet } from 'react-native';

import { FocusBar } from '@/components/focus/FocusBar';
import { Icon } from '@/components/ui/Icon';
import { useScreenPadding } from '@/components/ui/Screen';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const TABS = {
	index: { labelKey: 'common.today', icon: 'clone' },
	deck: { labelKey: 'deck.title', icon: 'layer-group' },
	calendar: { labelKey: 'calendar.title', icon: 'calendar' },
	review: { labelKey: 'review.title', icon: 'chart-simple' },
} as const;

export function TabBar({ state, descriptors, emitter, navigateToTab }: BottomTabBarProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { paddingBottom } = useScreenPadding();
	const router = useRouter();

	// A screen hides the bar through its `tabBarStyle` option, as the Deck does while cards are selected.
	const screenStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;

	function selectTab(routeName: string) {
		const route = state.routes.find(candidate => candidate.name === routeName);
		if (!route) return;
		// Lists listen to this event to scroll to the top.
		emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		navigateToTab(route.key);
	}

	function renderTab(routeName: keyof typeof TABS) {
		const { labelKey, icon } = TABS[routeName];
		const isSelected = state.routes[state.index]?.name === routeName;
		return (
			<SegmentButton
				role="tab"
				label={t(labelKey)}
				aria-selected={isSelected}
				fill="surface"
				onPress={() => selectTab(routeName)}
				style={styles.tab}
			>
				<Icon name={icon} size={20} color={isSelected ? 'actionPrimary' : 'textMuted'} />
				<Text variant="labelTiny" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
					{t(labelKey)}
				</Text>
			</SegmentButton>
		);
	}

	return (
		<Animated.View style={[styles.container, { paddingBottom }, screenStyle]}>
			<FocusBar />
			<SegmentBar role="tablist" roundEdge="bottom" style={styles.bar}>
				{renderTab('index')}
				{renderTab('deck')}
				<Touchable
					label={t('common.addCard')}
					onPress={() => router.navigate('/add')}
					style={[styles.addButton, { backgroundColor: colors.actionPrimary }]}
				>
					<Icon name="plus" size={22} color="onAccent" />
				</Touchable>
				{renderTab('calendar')}
				{renderTab('review')}
			</SegmentBar>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	container: { gap: SPACING.groupGap, paddingTop: SPACING.groupGap, paddingHorizontal: SPACING.screenMargin },
	bar: { alignItems: 'flex-end' },
	tab: { minHeight: 52, flexDirection: 'column', gap: 3, paddingHorizontal: 0 },
	addButton: { ...SHAPES.diagonal, width: 60, height: 60, alignItems: 'center', justifyContent: 'center' },
});
