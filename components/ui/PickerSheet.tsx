import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';

import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

/** The props that every picker sheet shares. The caller unmounts the sheet in each callback. */
export interface PickerSheetOptions {
	title: string;
	subject?: string;
	message?: string;
	color?: ColorName;
	/** Adds a button that removes the value. */
	onClear?: () => void;
	clearLabel?: string;
	onClose: () => void;
}

interface PickerSheetProps extends PickerSheetOptions {
	confirmLabel?: string;
	note?: string | null;
	isScrollable?: boolean;
	onConfirm: () => void;
	children: ReactNode;
}

export function PickerSheet({ color, confirmLabel, onConfirm, clearLabel, onClear, ...sheetProps }: PickerSheetProps) {
	const t = useTranslator();
	const actions = [
		onClear && (
			<ActionButton
				key="clear"
				label={clearLabel ?? t('common.clear')}
				variant="outline"
				color="textMuted"
				onPress={() => onClear()}
			/>
		),
		<ActionButton
			key="confirm"
			label={confirmLabel ?? t('common.set')}
			color={color}
			onPress={() => onConfirm()}
			style={styles.confirm}
		/>,
	];
	return <Sheet isScrollable={false} actions={actions} {...sheetProps} />;
}

const styles = StyleSheet.create({
	confirm: { flexGrow: 2 },
});
