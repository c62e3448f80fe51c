import { StyleSheet, View } from 'react-native';

import { useAppContext } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { dismissToast } from '@/services/actions/toasts';
import { undoAction } from '@/services/actions/undoAction';
import type { ColorName } from '@/styles/palettes';
import { SIZES, SPACING } from '@/styles/tokens';
import { MAX_FONT_SCALE } from '@/styles/typography';
import type { Toast, ToastTone } from '@/types/toast';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_STYLES: Record<ToastTone, { fill: ColorName; icon: IconName }> = {
	complete: { fill: 'actionComplete', icon: 'check' },
	schedule: { fill: 'actionSchedule', icon: 'calendar' },
	snooze: { fill: 'actionSnooze', icon: 'moon' },
	delete: { fill: 'actionDelete', icon: 'fire' },
	split: { fill: 'actionSplit', icon: 'scissors' },
	primary: { fill: 'actionPrimary', icon: 'clone' },
	info: { fill: 'priorityNone', icon: 'circle-info' },
	error: { fill: 'actionDelete', icon: 'triangle-exclamation' },
};

/** Two lines fit the height of a header, so a toast that follows an action moves nothing under the finger. */
const UNDO_LINE_COUNT = 2;
const MAX_LINE_COUNT = 6;

/** The message, which a press dismisses, and Undo. */
export function ToastBar({ toast }: { toast: Toast }) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const context = useAppContext();
	const { fill, icon } = TONE_STYLES[toast.tone];
	const hasUndo = toast.undoChanges !== null;
	return (
		<View role="alert" style={[styles.toast, { backgroundColor: colors[fill] }]}>
			<Touchable
				label={toast.message}
				accessibilityHint={t('shell.dismissToast')}
				onPress={() => dismissToast(context, toast.id)}
				style={[styles.target, styles.messageTarget, !hasUndo && styles.padded]}
			>
				{!(isCompact && hasUndo) && <Icon name={icon} size={14} color="onAccent" />}
				<Text
					variant="chip"
					size={isCompact ? 14 : undefined}
					color="onAccent"
					numberOfLines={hasUndo ? UNDO_LINE_COUNT : MAX_LINE_COUNT}
					maxFontSizeMultiplier={hasUndo ? 1 : MAX_FONT_SCALE}
					style={styles.message}
				>
					{toast.message}
				</Text>
			</Touchable>
			{hasUndo && (
				<Touchable label={t('common.undo')} onPress={() => void undoAction(context, toast.id)} style={styles.target}>
					<Text variant="action" size={isCompact ? 15 : 17} color="onAccent">
						{t('common.undo')}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	toast: { flexGrow: 1, flexDirection: 'row' },
	target: {
		minHeight: SIZES.segment,
		minWidth: SIZES.touchTarget,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.groupGap,
		paddingRight: 10,
	},
	messageTarget: { flex: 1, paddingLeft: SPACING.screenMargin, paddingRight: 6, paddingVertical: SPACING.rowGap },
	padded: { paddingVertical: 6 },
	message: { flex: 1 },
});
