import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '@/styles/tokens';

export interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'disabled'> {
	/** The accessible name. */
	label: string;
	/** Disables the control and tells screen readers why. Show the same reason next to the control. */
	disabledReason?: string | null;
	style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, an accessible name, and pressed and disabled states. */
export function Touchable({ label, disabledReason, role = 'button', style, ...props }: TouchableProps) {
	const isDisabled = Boolean(disabledReason);
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={isDisabled}
			accessibilityHint={disabledReason ?? undefined}
			style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: OPACITY.pressed },
	disabled: { opacity: OPACITY.disabled },
});
