import type { ReactNode } from 'react';

import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';

import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';

interface DialogProps {
	title: string;
	message?: string;
	/** Called on cancellation only. */
	onClose: () => void;
}

function CancelButton({ onPress }: { onPress: () => void }) {
	const t = useTranslator();
	return <ActionButton label={t('common.cancel')} variant="outline" color="textMuted" onPress={() => onPress()} />;
}

interface ConfirmDialogProps extends DialogProps {
	confirmLabel: string;
	color?: ColorName;
	onConfirm: () => void;
	children?: ReactNode;
}

export function ConfirmDialog({ confirmLabel, color, onConfirm, ...sheetProps }: ConfirmDialogProps) {
	const actions = [
		<CancelButton key="cancel" onPress={sheetProps.onClose} />,
		<ActionButton key="confirm" label={confirmLabel} color={color} onPress={() => onConfirm()} />,
	];
	return <Sheet actions={actions} {...sheetProps} />;
}

export interface DialogChoice<Value> extends Pick<RowProps, 'label' | 'icon' | 'color' | 'disabledReason'> {
	value: Value;
	/** Right-aligned text. */
	detail?: string;
}

interface ChoiceDialogProps<Value> extends DialogProps {
	choices: readonly DialogChoice<Value>[];
	/** Marks the current choice and makes the rows radio buttons. */
	selectedValue?: Value;
	onSelect: (value: Value) => void;
}

export function ChoiceDialog<Value extends string | number>(props: ChoiceDialogProps<Value>) {
	const { choices, selectedValue, onSelect, ...sheetProps } = props;
	const hasSelection = selectedValue !== undefined;
	return (
		<Sheet actions={<CancelButton onPress={sheetProps.onClose} />} {...sheetProps}>
			<Section>
				{choices.map(({ value, detail, ...rowProps }) => (
					<Row
						key={value}
						fill="surface"
						value={detail}
						role={hasSelection ? 'radio' : 'button'}
						aria-checked={hasSelection ? value === selectedValue : undefined}
						trailing={value === selectedValue ? <Icon name="check" color="actionPrimary" /> : undefined}
						onPress={() => onSelect(value)}
						{...rowProps}
					/>
				))}
			</Section>
		</Sheet>
	);
}
