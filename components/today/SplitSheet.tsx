import { useState } from 'react';
import { Controller, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EditScopeDialog } from '@/components/series/ScopeDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_STEP_COUNT } from '@/config/limits';
import { useAppContext } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { isOccurrence } from '@/lib/cards/cardState';
import { listSteps } from '@/lib/cards/findCard';
import { suggestSteps } from '@/lib/cards/splitText';
import { isSuccess } from '@/services/actions/runAction';
import { appendSteps } from '@/services/cards/steps';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

/** An editable preview of the steps cut from a card. Nothing is saved until the user confirms. */
export function SplitSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const context = useAppContext();
	const [existingTexts] = useState(() => {
		const { tables, planningDate } = context.store.getState();
		return listSteps(tables, planningDate, card).map(step => step.text);
	});
	const maxCount = MAX_STEP_COUNT - existingTexts.length;
	const [suggestions] = useState(() => suggestSteps(card.title, card.notes, existingTexts));
	const initialTexts = suggestions.length > 0 ? suggestions.slice(0, maxCount) : [''];
	const { control, formState } = useForm({ defaultValues: { steps: initialTexts.map(text => ({ text })) } });
	const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
	const texts = useWatch({ control, name: 'steps' })
		.map(step => step.text.trim())
		.filter(text => text !== '');
	const [openDialog, setOpenDialog] = useState<'discard' | 'scope' | null>(null);
	const hasEdits = formState.isDirty && texts.length > 0;
	const isAtLimit = fields.length >= maxCount;

	async function saveSteps(scope: EditScope) {
		setOpenDialog(null);
		const result = await appendSteps(context, card.id, texts, scope);
		if (isSuccess(result)) onClose();
	}

	function addRow() {
		if (!isAtLimit) append({ text: '' });
	}

	return (
		<>
			<Sheet
				title={t('split.title')}
				message={t(suggestions.length > 0 ? 'split.preview' : 'split.nothingToCut')}
				onClose={() => (hasEdits ? setOpenDialog('discard') : onClose())}
				actions={
					<ActionButton
						color="actionSplit"
						label={texts.length > 0 ? t('split.confirm', { count: texts.length }) : t('split.confirmEmpty')}
						disabledReason={texts.length > 0 ? null : t('split.needsStep')}
						onPress={() => (isOccurrence(card) ? setOpenDialog('scope') : saveSteps('single'))}
					/>
				}
			>
				<View style={styles.rows}>
					{fields.map((field, index) => (
						<View key={field.id} style={[styles.row, { backgroundColor: colors.card }]}>
							<Text variant="rowTitle" color="cardTextMuted">
								{index + 1}
							</Text>
							<Controller
								control={control}
								name={`steps.${index}.text`}
								render={({ field: { value, onChange } }) => (
									<TextInput
										isOnCard
										multiline
										label={t('editor.steps.text', { number: index + 1 })}
										placeholder={t('split.placeholder')}
										autoFocus={field.text === ''}
										returnKeyType="next"
										submitBehavior="submit"
										value={value}
										onChangeText={onChange}
										onSubmitEditing={addRow}
										style={styles.input}
									/>
								)}
							/>
							<IconButton
								icon="xmark"
								fill={null}
								color="cardTextMuted"
								label={t('split.removeStep', { number: index + 1 })}
								onPress={() => remove(index)}
							/>
						</View>
					))}
					{isAtLimit ? (
						<Note icon="circle-info">{t('errors.validation.tooManySteps', { limit: MAX_STEP_COUNT })}</Note>
					) : (
						<Row icon="plus" iconColor="actionSplit" fill="surface" label={t('editor.steps.add')} onPress={addRow} />
					)}
				</View>
			</Sheet>
			{openDialog === 'scope' && <EditScopeDialog onSelect={saveSteps} onClose={() => setOpenDialog(null)} />}
			{openDialog === 'discard' && (
				<ConfirmDialog
					title={t('split.discardTitle')}
					confirmLabel={t('common.discard')}
					color="actionDelete"
					onConfirm={onClose}
					onClose={() => setOpenDialog(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	rows: { gap: SPACING.rowGap },
	row: {
		...SHAPES.segment,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.screenMargin,
		paddingLeft: SPACING.inset,
	},
	input: { flex: 1, paddingVertical: SPACING.screenMargin },
});
