import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { CalendarPage } from '@/lib/calendar/calendarItems';

/** Holds the visible page while `originPage` occupies its own slot. */
const SPARE_SLOT = 99;

interface PageStackProps {
	page: CalendarPage;
	/** Stays mounted but invisible, because removing the view under the finger would cancel the drag. */
	originPage: CalendarPage | null;
	/** Mounted but invisible, so that turning to one of them only reveals it. */
	preloadedPages?: CalendarPage[];
	/** Pages with the same slot reuse each other's views. By default all pages share one. */
	getSlot?: (page: CalendarPage) => number;
	renderPage: (page: CalendarPage) => ReactNode;
	style?: StyleProp<ViewStyle>;
}

export function PageStack(props: PageStackProps) {
	const { page, originPage, preloadedPages = [], getSlot = () => 0, renderPage, style } = props;
	const pagesBySlot = new Map(preloadedPages.map(preloadedPage => [getSlot(preloadedPage), preloadedPage]));
	if (originPage) pagesBySlot.set(getSlot(originPage), originPage);
	const visibleSlot = originPage && getSlot(originPage) === getSlot(page) ? SPARE_SLOT : getSlot(page);
	pagesBySlot.set(visibleSlot, page);

	return [...pagesBySlot]
		.sort(([firstSlot], [secondSlot]) => firstSlot - secondSlot)
		.map(([slot, stackedPage]) => (
			<View
				key={slot}
				aria-hidden={slot !== visibleSlot}
				collapsable={false}
				style={[style, slot !== visibleSlot && styles.hidden]}
			>
				{renderPage(stackedPage)}
			</View>
		));
}

const styles = StyleSheet.create({
	// Off the screen, so that it takes no touches.
	hidden: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, transform: [{ translateX: '-200%' }] },
});
