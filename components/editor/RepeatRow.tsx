import { useRouter } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';

import { RecurrenceBuilder } from '@/components/recurrence/RecurrenceBuilder';
import { Portal, useOverlayStatus } from '@/components/ui/OverlayHost';
import { Row } from '@/components/ui/Row';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import type { CardForm } from '@/hooks/useCardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate } from '@/lib/cards/deadline';
import { findRule } from '@/lib/cards/findCard';
import { describeRule } from '@/lib/recurrence/describeRule';
import { getRemainingPattern } from '@/lib/series/seriesRange';
import { isSuccess } from '@/services/actions/runAction';
import { setRecurrence } from '@/services/series/setRecurrence';
import type { Card } from '@/types/card';
import type { RecurrencePattern } from '@/types/recurrence';

function BuilderOverlay(props: ComponentProps<typeof RecurrenceBuilder>) {
	const { isActive, isClosing } = useOverlayStatus();
	useAndroidBackButton(isActive, props.onClose);
	return isClosing ? null : <RecurrenceBuilder {...props} />;
}

export function RepeatRow({ card, saveForm }: { card: Card; saveForm: CardForm['saveForm'] }) {
	const t = useTranslator();
	const { locale, today } = useFormatter();
	const router = useRouter();
	const context = useAppContext();
	const rule = useAppStore(state => findRule(state.tables, card));
	const [isBuilderOpen, setIsBuilderOpen] = useState(false);

	async function openBuilder() {
		Keyboard.dismiss();
		// A rule copies the stored card, so pending edits go first.
		if ((await saveForm()) === 'saved') setIsBuilderOpen(true);
	}

	async function applyPattern(pattern: RecurrencePattern | null) {
		const result = await setRecurrence(context, card.id, pattern);
		if (!isSuccess(result)) return;
		setIsBuilderOpen(false);
		// The series' first occurrence takes over from the card.
		if (result.value !== undefined && result.value !== card.id) router.setParams({ id: result.value });
	}

	return (
		<>
			<Row
				icon="repeat"
				label={t('recurrence.builder.title')}
				value={rule ? describeRule(rule, locale, 'short') : t('editor.neverRepeats')}
				onPress={() => void openBuilder()}
			/>
			{isBuilderOpen && (
				<Portal>
					<BuilderOverlay
						pattern={rule ? getRemainingPattern(rule, card.occurrenceDate ?? rule.startDate) : null}
						defaultStartDate={card.plannedDate ?? getDueDate(card) ?? today}
						onConfirm={pattern => void applyPattern(pattern)}
						onClose={() => setIsBuilderOpen(false)}
					/>
				</Portal>
			)}
		</>
	);
}
