import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '@/styles/tokens';

import { useDoubleTapFilter } from './doubleTap';

export interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'disabled'> {
	/** The accessible name. */
	label: string;
	/** Disables the control and tells screen readers why. Show the same reason next to the control. */
	disabledReason?: string | null;
	/** True for a control that people tap in quick succession, such as a pager's arrow. */
	isRepeatable?: boolean;
	style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, an accessible name, pressed and disabled states, and the double-tap filter. */
export function Touchable({ label, disabledReason, isRepeatable, role = 'button', style, ...props }: TouchableProps) {
	const isDisabled = Boolean(disabledReason);
	const pressHandlers = useDoubleTapFilter(props, { label, isRepeatable });
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={isDisabled}
			accessibilityHint={disabledReason ?? undefined}
			style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
			{...props}
			{...pressHandlers}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: OPACITY.pressed },
	disabled: { opacity: OPACITY.disabled },
});
