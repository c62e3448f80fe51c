import { usePathname, useRouter } from 'expo-router';

/**
 * Returns a function that closes the quick add sheet if it is open, which keeps its draft. Call it before navigating
 * for an outside event: the sheet is a modal route, and iOS presents every screen above one as a page sheet.
 */
export function useDismissQuickAdd(): () => void {
	const router = useRouter();
	const pathname = usePathname();
	return () => {
		if (pathname === '/add') router.back();
	};
}
