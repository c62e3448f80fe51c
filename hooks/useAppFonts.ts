import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { RobotoCondensed_600SemiBold } from '@expo-google-fonts/roboto-condensed/600SemiBold';
import { RobotoCondensed_900Black } from '@expo-google-fonts/roboto-condensed/900Black';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES, ICON_FONT_FAMILY } from '@/styles/typography';

const FONT_SOURCES = {
	[FONT_FAMILIES['400']]: Roboto_400Regular,
	[FONT_FAMILIES['600']]: RobotoCondensed_600SemiBold,
	[FONT_FAMILIES['900']]: RobotoCondensed_900Black,
	[ICON_FONT_FAMILY]: require('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf'),
};

/** Loads the bundled fonts and returns true once that has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
	const [isLoaded, error] = useFonts(FONT_SOURCES);
	return isLoaded || error !== null;
}
