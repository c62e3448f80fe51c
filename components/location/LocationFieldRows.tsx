import { useController, type Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_LOCATION_LABEL_LENGTH } from '@/config/reminders';
import { useTranslator } from '@/hooks/useTranslator';
import { parseCoordinate, parseCoordinatePair, type CoordinateAxis } from '@/lib/location/coordinates';
import { SIZES } from '@/styles/tokens';
import type { Coordinates } from '@/types/adapters/reminders';

export interface LocationFormValues {
	label: string;
	lat: string;
	lng: string;
	radiusM: number;
}

interface LocationFieldRowsProps {
	control: Control<LocationFormValues>;
	/** Called when both coordinates are pasted into one field. */
	onPinChange: (pin: Coordinates) => void;
}

/** The decimal pad of iOS has no minus key. */
const COORDINATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function CoordinateRow({ axis, control, onPinChange }: LocationFieldRowsProps & { axis: CoordinateAxis }) {
	const t = useTranslator();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { invalid },
	} = useController({ control, name: axis, rules: { validate: text => parseCoordinate(text, axis) !== null } });

	function changeText(text: string): void {
		const isPaste = Math.abs(text.length - value.length) > 1;
		const pair = isPaste ? parseCoordinatePair(text) : null;
		if (pair) onPinChange(pair);
		else onChange(text);
	}

	return (
		<Row
			icon={axis === 'lat' ? 'arrows-up-down' : 'arrows-left-right'}
			label={t(`location.${axis}`)}
			note={invalid && <Note color="actionDelete">{t(`location.invalid.${axis}`)}</Note>}
			trailing={
				<TextInput
					ref={ref}
					label={t(`location.${axis}`)}
					placeholder={t(`location.placeholder.${axis}`)}
					keyboardType={COORDINATE_KEYBOARD_TYPE}
					returnKeyType="done"
					autoCorrect={false}
					selectTextOnFocus
					color={invalid ? 'actionDelete' : 'text'}
					value={value}
					onChangeText={changeText}
					onBlur={onBlur}
					style={styles.input}
				/>
			}
		/>
	);
}

export function LocationFieldRows(props: LocationFieldRowsProps) {
	const t = useTranslator();
	const { field } = useController({ control: props.control, name: 'label' });
	return (
		<Section>
			<Row
				icon="tag"
				label={t('location.name')}
				trailing={
					<TextInput
						label={t('location.name')}
						placeholder={t('location.namePlaceholder')}
						maxLength={MAX_LOCATION_LABEL_LENGTH}
						returnKeyType="done"
						value={field.value}
						onChangeText={field.onChange}
						style={styles.input}
					/>
				}
			/>
			<CoordinateRow axis="lat" {...props} />
			<CoordinateRow axis="lng" {...props} />
		</Section>
	);
}

const styles = StyleSheet.create({
	// The negative margin offsets the row's padding, so the input is a full touch target in a standard row.
	input: { flex: 2, minHeight: SIZES.touchTarget, marginVertical: -4, textAlign: 'right' },
});
