import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';

import { RecurrenceBuilder } from '@/components/recurrence/RecurrenceBuilder';
import { Portal, useOverlayStatus } from '@/components/ui/OverlayHost';
import { Row } from '@/components/ui/Row';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFollowCard } from '@/hooks/useCard';
import type { CardForm } from '@/hooks/useCardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { describeRule } from '@/lib/recurrence/describeRule';
import { findSeries } from '@/lib/series/listSeries';
import { type ActionResult, isSuccess } from '@/services/actions/runAction';
import { setRecurrence, setSeriesPause } from '@/services/series/seriesActions';
import type { Card } from '@/types/card';

function BuilderOverlay(props: ComponentProps<typeof RecurrenceBuilder>) {
	const { isActive, isClosing } = useOverlayStatus();
	useAndroidBackButton(isActive, props.onClose);
	return isClosing ? null : <RecurrenceBuilder {...props} />;
}

export function RepeatRow({ card, saveForm }: { card: Card; saveForm: CardForm['saveForm'] }) {
	const t = useTranslator();
	const { locale } = useFormatter();
	const followCard = useFollowCard(card.id);
	const context = useAppContext();
	const series = useAppStore(state => findSeries(state.tables, state.planningDate, card));
	const [isBuilderOpen, setIsBuilderOpen] = useState(false);

	async function openBuilder() {
		Keyboard.dismiss();
		// A rule copies the stored card, so pending edits go first.
		if ((await saveForm()) === 'saved') setIsBuilderOpen(true);
	}

	async function applyChange(change: Promise<ActionResult<string>>) {
		const result = await change;
		if (isSuccess(result)) setIsBuilderOpen(false);
		followCard(result);
	}

	return (
		<>
			<Row
				icon="repeat"
				label={t('recurrence.builder.title')}
				value={series ? describeRule(series.rule, locale, 'short') : t('editor.neverRepeats')}
				onPress={() => void openBuilder()}
			/>
			{isBuilderOpen && (
				<Portal>
					<BuilderOverlay
						card={card}
						series={series}
						onConfirm={pattern => void applyChange(setRecurrence(context, card.id, pattern))}
						onPause={until => void applyChange(setSeriesPause(context, card.id, until))}
						onClose={() => setIsBuilderOpen(false)}
					/>
				</Portal>
			)}
		</>
	);
}
