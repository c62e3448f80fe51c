import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { NumberWheelSheet } from '@/components/ui/NumberWheelSheet';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { RuleForm } from '@/lib/recurrence/ruleForm';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

export interface FieldsProps {
	form: RuleForm;
	onChange: (changes: Partial<RuleForm>) => void;
}

export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
	return (
		<View>
			<SectionLabel>{title}</SectionLabel>
			<View style={styles.fields}>{children}</View>
		</View>
	);
}

interface PickerRowProps<Value> extends Pick<RowProps, 'icon' | 'label' | 'note'> {
	value: Value;
	onChange: (value: Value) => void;
}

interface NumberRowProps extends PickerRowProps<number> {
	values: readonly number[];
	formatValue?: (value: number) => string;
}

export function NumberRow({ value, values, formatValue = String, onChange, ...rowProps }: NumberRowProps) {
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<Row value={formatValue(value)} onPress={() => setIsPickerOpen(true)} {...rowProps} />
			{isPickerOpen && (
				<NumberWheelSheet
					title={rowProps.label}
					values={values}
					initialValue={value}
					formatValue={formatValue}
					onConfirm={nextValue => {
						setIsPickerOpen(false);
						onChange(nextValue);
					}}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}

export function DateRow(props: PickerRowProps<LocalDate> & { minimumDate?: LocalDate }) {
	const { value, minimumDate, onChange, ...rowProps } = props;
	const { formatDateTime } = useFormatter();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<Row value={formatDateTime(value, null)} onPress={() => setIsPickerOpen(true)} {...rowProps} />
			{isPickerOpen && (
				<DatePickerSheet
					title={rowProps.label}
					initialDate={value}
					minimumDate={minimumDate}
					onConfirm={date => {
						setIsPickerOpen(false);
						onChange(date);
					}}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.segmentGap },
});
