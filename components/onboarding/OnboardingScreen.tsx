import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardFan } from '@/components/ui/CardFan';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { MAX_DEAL_SIZE, MIN_DEAL_SIZE } from '@/config/limits';
import { ONBOARDED_FLAG, ONBOARDING_CLOSING_TIMES } from '@/config/onboarding';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useClosingTimeFormatter } from '@/hooks/useClosingTimeFormatter';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import { isSuccess } from '@/services/actions/runAction';
import { setFlag } from '@/services/app/flags';
import { updateSettings } from '@/services/settings/updateSettings';
import { selectSettings } from '@/store/selectors';
import { NIGHT_PALETTE } from '@/styles/palettes';
import { SIZES } from '@/styles/tokens';

import { ChoiceGrid } from './ChoiceGrid';
import { OnboardingIntro } from './OnboardingIntro';

const DEAL_SIZES = listNumbers(MIN_DEAL_SIZE, MAX_DEAL_SIZE);

export function OnboardingScreen() {
	const t = useTranslator();
	const theme = useTheme();
	const context = useAppContext();
	const settings = useAppStore(selectSettings);
	const formatClosingTime = useClosingTimeFormatter();
	const [step, setStep] = useState<'dealSize' | 'closingTime'>('dealSize');
	const [dealSize, setDealSize] = useState(settings.dealSize);
	const [closingTime, setClosingTime] = useState(settings.closingTime);
	useAndroidBackButton(step === 'closingTime', () => setStep('dealSize'));

	async function finishOnboarding() {
		const isSaved = isSuccess(await updateSettings(context, { dealSize, closingTime }));
		if (isSaved) await setFlag(context, ONBOARDED_FLAG, 'true');
	}

	if (step === 'dealSize') {
		return (
			<Screen>
				<OnboardingIntro
					illustration={<CardFan cardCount={dealSize} />}
					firstLine={t('shell.onboarding.dealSizeLine1')}
					secondLine={t('shell.onboarding.dealSizeLine2')}
					color="actionPrimary"
					message={t('shell.onboarding.dealSizeMessage')}
				/>
				<ChoiceGrid
					label={t('shell.settings.dealSize')}
					values={DEAL_SIZES}
					value={dealSize}
					color="actionPrimary"
					formatValue={String}
					onSelect={setDealSize}
				/>
				<SegmentBar roundEdge="bottom">
					<ActionButton
						label={t('common.next')}
						icon="arrow-right"
						iconPosition="end"
						onPress={() => setStep('closingTime')}
					/>
				</SegmentBar>
			</Screen>
		);
	}

	return (
		<Screen>
			<OnboardingIntro
				illustration={
					<ThemeContext value={{ ...theme, colors: NIGHT_PALETTE }}>
						<CardFan cardCount={dealSize} />
					</ThemeContext>
				}
				firstLine={t('shell.onboarding.closingLine1')}
				secondLine={t('shell.onboarding.closingLine2')}
				color="actionSnooze"
				message={t('shell.onboarding.closingMessage')}
			/>
			<ChoiceGrid
				label={t('shell.settings.closingTime')}
				values={ONBOARDING_CLOSING_TIMES}
				value={closingTime}
				color="actionSnooze"
				formatValue={formatClosingTime}
				onSelect={setClosingTime}
			/>
			<SegmentBar roundEdge="bottom">
				<IconButton
					icon="arrow-left"
					label={t('common.back')}
					onPress={() => setStep('dealSize')}
					style={styles.back}
				/>
				<ActionButton label={t('shell.onboarding.start')} onPress={() => void finishOnboarding()} />
			</SegmentBar>
		</Screen>
	);
}

const styles = StyleSheet.create({
	back: { width: SIZES.action },
});
