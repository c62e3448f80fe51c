import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DailyHandRows } from '@/components/reminders/ReminderSettings';
import { ActionButton } from '@/components/ui/ActionButton';
import { BackHeader, HeaderTitle } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { MAX_DEAL_SIZE, MIN_DEAL_SIZE } from '@/config/limits';
import { ONBOARDED_FLAG, ONBOARDING_CLOSING_TIMES } from '@/config/onboarding';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useClosingTimeFormatter } from '@/hooks/useClosingTimeFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import { isSuccess } from '@/services/actions/runAction';
import { setFlag } from '@/services/app/flags';
import { updateSettings } from '@/services/settings/updateSettings';
import { selectSettings } from '@/store/selectors';
import { SPACING } from '@/styles/tokens';

import { CardFan } from './CardFan';
import { ChoiceGrid } from './ChoiceGrid';
import { OnboardingIntro } from './OnboardingIntro';
import { PracticeStack } from './PracticeStack';

const STEPS = ['practice', 'dealSize', 'closingTime', 'start'] as const;
const DEAL_SIZES = listNumbers(MIN_DEAL_SIZE, MAX_DEAL_SIZE);

export function OnboardingScreen() {
	const t = useTranslator();
	const router = useRouter();
	const context = useAppContext();
	const settings = useAppStore(selectSettings);
	const formatClosingTime = useClosingTimeFormatter();
	const [stepIndex, setStepIndex] = useState(0);
	const [dealSize, setDealSize] = useState(settings.dealSize);
	const [closingTime, setClosingTime] = useState(settings.closingTime);
	const step = STEPS[stepIndex];
	const showNextStep = () => setStepIndex(stepIndex + 1);
	const showPreviousStep = () => setStepIndex(stepIndex - 1);
	useAndroidBackButton(stepIndex > 0, showPreviousStep);

	async function finishOnboarding({ opensImport = false } = {}) {
		if (!isSuccess(await updateSettings(context, { dealSize, closingTime }))) return;
		await setFlag(context, ONBOARDED_FLAG, 'true');
		if (opensImport) router.navigate('/import');
	}

	if (step === 'practice') {
		return (
			<Screen>
				<SegmentBar roundEdge="top">
					<HeaderTitle>
						<Text role="heading" variant="label" numberOfLines={1}>
							{t('shell.onboarding.title')}
						</Text>
					</HeaderTitle>
					<SegmentButton
						label={t('shell.onboarding.skip')}
						fill="surface"
						color="textMuted"
						onPress={showNextStep}
						style={styles.skipButton}
					/>
				</SegmentBar>
				<PracticeStack onFinish={showNextStep} />
			</Screen>
		);
	}

	return (
		<Screen>
			<BackHeader
				title={t('shell.onboarding.setUp')}
				detail={`${stepIndex} / ${STEPS.length - 1}`}
				onBack={showPreviousStep}
			/>
			{step === 'dealSize' && (
				<>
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
				</>
			)}
			{step === 'closingTime' && (
				<>
					<OnboardingIntro
						illustration={<Illustration name="closed" />}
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
				</>
			)}
			{step === 'start' && (
				<>
					<OnboardingIntro
						illustration={<Illustration name="nextHand" />}
						firstLine={t('shell.onboarding.startLine1')}
						secondLine={t('shell.onboarding.startLine2')}
						color="actionPrimary"
						message={t('shell.onboarding.startMessage')}
					/>
					<Section>
						<DailyHandRows />
						<Row
							icon="file-import"
							label={t('shell.onboarding.importTasks')}
							trailing={<Icon name="chevron-right" size={15} />}
							onPress={() => void finishOnboarding({ opensImport: true })}
						/>
					</Section>
				</>
			)}
			<SegmentBar roundEdge="bottom">
				{step === 'start' ? (
					<ActionButton label={t('shell.onboarding.start')} onPress={() => void finishOnboarding()} />
				) : (
					<ActionButton label={t('common.next')} icon="arrow-right" iconPosition="end" onPress={showNextStep} />
				)}
			</SegmentBar>
		</Screen>
	);
}

const styles = StyleSheet.create({
	skipButton: { flexGrow: 0, flexBasis: 'auto', paddingHorizontal: SPACING.inset },
});
