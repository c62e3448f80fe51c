import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useScreenPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { dismissToast } from '@/services/actions/toasts';
import { undoAction } from '@/services/actions/undoAction';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { ToastTone } from '@/types/toast';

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

/** Shows the store's toast over the header. Pressing the message uncovers the header again. */
export function ToastHost() {
	const t = useTranslator();
	const { colors } = useTheme();
	const { paddingTop } = useScreenPadding();
	const context = useAppContext();
	const toast = useAppStore(state => state.toast);
	if (toast === null) return null;

	const { fill, icon } = TONE_STYLES[toast.tone];
	const hasUndo = toast.undoChanges !== null;
	return (
		<View role="alert" style={[styles.toast, { top: paddingTop, backgroundColor: colors[fill] }]}>
			<Touchable
				label={toast.message}
				accessibilityHint={t('shell.dismissToast')}
				onPress={() => dismissToast(context, toast.id)}
				style={[styles.target, styles.messageTarget]}
			>
				<Icon name={icon} size={15} color="onAccent" />
				<Text variant="rowTitle" size={17} color="onAccent" numberOfLines={hasUndo ? 1 : 4} style={styles.message}>
					{toast.message}
				</Text>
			</Touchable>
			{hasUndo && (
				<Touchable label={t('common.undo')} onPress={() => void undoAction(context, toast.id)} style={styles.target}>
					<Text variant="action" size={18} color="onAccent">
						{t('common.undo')}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	toast: {
		...SHAPES.roundTop,
		position: 'absolute',
		left: SPACING.screenMargin,
		right: SPACING.screenMargin,
		flexDirection: 'row',
	},
	target: {
		minHeight: SIZES.segment,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 10,
		paddingHorizontal: SPACING.inset,
		paddingVertical: 6,
	},
	messageTarget: { flex: 1 },
	message: { flex: 1 },
});
