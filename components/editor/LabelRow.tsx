import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { FieldProps } from '@/hooks/useCardForm';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import { LABEL_KINDS, type LabelKind, LabelSheet } from './LabelSheet';

export function LabelRow({ name, control, onChange }: FieldProps & { name: LabelKind }) {
	const t = useTranslator();
	const labels = useWatch({ control, name });
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { prefix, icon } = LABEL_KINDS[name];
	const chips = (
		<View style={styles.chips}>
			{labels.map(label => (
				<Chip key={label} label={prefix + label} />
			))}
		</View>
	);
	return (
		<>
			<Row
				icon={icon}
				label={t(`editor.${name}.title`)}
				value={labels.length === 0 ? t('common.none') : labels.join(', ')}
				trailing={labels.length === 0 ? undefined : chips}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<LabelSheet
					kind={name}
					labels={labels}
					onChange={nextLabels => onChange({ [name]: nextLabels })}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.segmentGap },
});
