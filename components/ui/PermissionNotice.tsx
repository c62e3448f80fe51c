import { StyleSheet } from 'react-native';

import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { requestPermission } from '@/services/app/permissions';
import { SIZES } from '@/styles/tokens';
import type { PermissionName } from '@/types/adapters/permissions';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PermissionNoticeProps {
	permission: PermissionName;
	/** Says which feature is off and why. */
	explanation: string;
}

/** Explains a missing permission and offers the system prompt or the phone's settings. It fits a row's `note`. */
export function PermissionNotice({ permission, explanation }: PermissionNoticeProps) {
	const t = useTranslator();
	const context = useAppContext();
	const canPrompt = useAppStore(state => state.permissions[permission] === 'undetermined');
	const actionLabel = t(canPrompt ? 'common.allow' : 'common.openPhoneSettings');

	function handlePermissionPress() {
		if (canPrompt) void requestPermission(context, permission);
		else void context.adapters.permissions.openSettings(permission);
	}

	return (
		<Touchable label={`${explanation} ${actionLabel}`} onPress={handlePermissionPress} style={styles.notice}>
			<Text variant="caption" color="textMuted">
				{explanation}
			</Text>
			<Text variant="label" size={14} color="actionPrimary">
				{actionLabel}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	notice: { minHeight: SIZES.touchTarget, justifyContent: 'center', gap: 4 },
});
