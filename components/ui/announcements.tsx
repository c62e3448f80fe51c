import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the screen reader finish naming the pressed control, and skips the values of a burst of changes. */
export const ANNOUNCEMENT_DELAY_MS = 400;

const IsScopeOpenContext = createContext<RefObject<boolean>>({ current: true });

/** A screen or a sheet. Its text is not announced while it opens, or while another screen has the focus. */
export function AnnouncementScope({ children }: { children: ReactNode }) {
	const isFocused = useIsFocused();
	const isOpen = useRef(false);
	// A parent's effect runs after those of the children that mount with it.
	useEffect(() => {
		isOpen.current = isFocused;
	}, [isFocused]);
	return <IsScopeOpenContext value={isOpen}>{children}</IsScopeOpenContext>;
}

/**
 * Speaks `text` through VoiceOver or TalkBack when it appears or changes. It replaces `aria-live`, which iOS ignores.
 * Text that opens with its screen is spoken only with `includesInitialText`.
 */
export function useAnnouncement(text: string | null, { includesInitialText = false } = {}): void {
	const isScopeOpen = use(IsScopeOpenContext);
	useEffect(() => {
		if (!text || !(isScopeOpen.current || includesInitialText)) return;
		const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), ANNOUNCEMENT_DELAY_MS);
		return () => clearTimeout(timer);
	}, [text, isScopeOpen, includesInitialText]);
}
