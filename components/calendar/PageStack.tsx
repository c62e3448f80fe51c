import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { CalendarPage } from '@/lib/calendar/calendarItems';

interface PageStackProps {
	page: CalendarPage;
	/** Stays mounted but invisible, because removing the view under the finger would cancel the drag. */
	originPage: CalendarPage | null;
	renderPage: (page: CalendarPage) => ReactNode;
	style?: StyleProp<ViewStyle>;
}

/** Pages, days and blocks are keyed by position, so that turning the page reuses their views. */
export function PageStack({ page, originPage, renderPage, style }: PageStackProps) {
	return (originPage ? [originPage, page] : [page]).map((stackedPage, index) => (
		<View
			key={index}
			aria-hidden={stackedPage !== page}
			collapsable={false}
			style={[style, stackedPage !== page && styles.hidden]}
		>
			{renderPage(stackedPage)}
		</View>
	));
}

const styles = StyleSheet.create({
	hidden: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0 },
});
