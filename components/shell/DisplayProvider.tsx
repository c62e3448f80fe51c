import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { FormatterContext } from '@/hooks/useFormatter';
import { ThemeContext } from '@/hooks/useTheme';
import { toLocalDate } from '@/lib/dates/localDate';
import { createFormatter } from '@/lib/format/createFormatter';
import { resolveDisplayLocale } from '@/lib/resolveDisplayLocale';
import { DAY_PALETTE, NIGHT_PALETTE } from '@/styles/palettes';
import { COMPACT_WIDTH } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { DisplayLocale } from '@/types/settings';

interface DisplayProviderProps {
	locale: DisplayLocale;
	today: LocalDate;
	isNight: boolean;
	children: ReactNode;
}

/** Provides the theme and the formatter. Every screen needs it, so its mounting ends the splash screen. */
export function DisplayProvider({ locale, today, isNight, children }: DisplayProviderProps) {
	const { device } = useAdapters();
	const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
	const theme = { colors: isNight ? NIGHT_PALETTE : DAY_PALETTE, isCompact };
	const formatter = createFormatter(locale, today);
	useEffect(() => device.hideSplashScreen(), [device]);
	return (
		<ThemeContext value={theme}>
			<FormatterContext value={formatter}>{children}</FormatterContext>
		</ThemeContext>
	);
}

/** A `DisplayProvider` for the error screens, which cannot rely on the store. */
export function DeviceDisplayProvider({ children }: { children: ReactNode }) {
	const { clock, device } = useAdapters();
	const locale = resolveDisplayLocale('system', device.getLocale());
	return (
		<DisplayProvider locale={locale} today={toLocalDate(clock.getNow())} isNight={false}>
			{children}
		</DisplayProvider>
	);
}
