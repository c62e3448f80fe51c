import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { SIZES } from '@/styles/tokens';
import type { PermissionName } from '@/types/adapters/permissions';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface PermissionNoticeProps {
	permission: PermissionName;
	/** Says which feature is off and why. */
	explanation: string;
}

/** Explains a denied permission and opens its page in the phone's settings. It fits a row's `note`. */
export function PermissionNotice({ permission, explanation }: PermissionNoticeProps) {
	const { t } = useTranslation();
	const { permissions } = useAdapters();
	const actionLabel = t('common.openPhoneSettings');
	return (
		<Touchable
			label={`${explanation} ${actionLabel}`}
			onPress={() => void permissions.openSettings(permission)}
			style={styles.notice}
		>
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
