import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

import { Note } from './Note';
import { Portal } from './OverlayHost';
import { SegmentBar } from './SegmentBar';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

interface SheetProps {
	title: string;
	/** Keeps `title` as the accessible name only. */
	isTitleHidden?: boolean;
	/** The title of the card that the sheet is about, on one line above `title`. */
	subject?: string;
	message?: string;
	/** A warning under the title. The sheet grows upward, so its controls do not move when one appears. */
	note?: string | null;
	/** False when the content is a list or a wheel, which scrolls itself. */
	isScrollable?: boolean;
	/** Buttons for the bar that stays at the bottom, as one element or an array. */
	actions?: ReactNode;
	onClose: () => void;
	children?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It stays above the keyboard, and sheets can stack. Its children
 * update one commit after their parent, so a controlled input must keep its state in a component inside the sheet.
 */
export function Sheet(props: SheetProps) {
	const { title, isTitleHidden, subject, message, note, isScrollable = true, actions, onClose, children } = props;
	// The keyboard of an input underneath would stay open. An input in the sheet mounts, and can focus, afterwards.
	useLayoutEffect(() => Keyboard.dismiss(), []);

	const header = isTitleHidden ? (
		<View style={styles.header}>
			<ToastSlot style={styles.toastSlot} />
		</View>
	) : (
		<View style={styles.header}>
			{subject !== undefined && (
				<Text variant="rowTitle" color="textMuted" numberOfLines={1} style={styles.subject}>
					{subject}
				</Text>
			)}
			<ToastSlot style={styles.toastSlot}>
				<View style={styles.title}>
					<Text role="heading" variant="title" size={24} numberOfLines={3}>
						{title}
					</Text>
				</View>
			</ToastSlot>
			{(message !== undefined || Boolean(note)) && (
				<View style={styles.remarks}>
					{message !== undefined && <Text color="textMuted">{message}</Text>}
					{note ? (
						<Note icon="circle-info" color="actionPrimary">
							{note}
						</Note>
					) : null}
				</View>
			)}
		</View>
	);
	return (
		<Portal>
			<SheetFrame label={title} header={header} onClose={onClose}>
				{isScrollable ? (
					<ScrollView
						alwaysBounceVertical={false}
						keyboardShouldPersistTaps="handled"
						indicatorStyle="white"
						style={styles.body}
						contentContainerStyle={styles.content}
					>
						{children}
					</ScrollView>
				) : (
					<View style={[styles.body, styles.content]}>{children}</View>
				)}
				{actions ? (
					<SegmentBar roundEdge="bottom" style={styles.actions}>
						{actions}
					</SegmentBar>
				) : null}
			</SheetFrame>
		</Portal>
	);
}

const styles = StyleSheet.create({
	header: { paddingBottom: SPACING.segmentGap },
	subject: { paddingHorizontal: SPACING.groupGap, paddingTop: SPACING.segmentGap },
	toastSlot: SHAPES.chip,
	title: { minHeight: SIZES.segment, justifyContent: 'center', paddingHorizontal: SPACING.groupGap },
	remarks: {
		gap: SPACING.segmentGap,
		paddingTop: SPACING.groupGap,
		paddingHorizontal: SPACING.groupGap,
		paddingBottom: SPACING.groupGap,
	},
	body: { flexGrow: 0, flexShrink: 1 },
	content: { gap: SPACING.groupGap },
	actions: { marginTop: SPACING.groupGap },
});
