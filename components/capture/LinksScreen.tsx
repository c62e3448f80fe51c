import { Platform, StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segment } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { LINK_SCHEME } from '@/config/capture';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { copyLink } from '@/services/capture/copyLink';
import { SPACING } from '@/styles/tokens';

const LINKS = [
	{ action: 'add', url: `${LINK_SCHEME}://add?text=`, icon: 'plus', color: 'actionPrimary' },
	{ action: 'count', url: `${LINK_SCHEME}://count`, icon: 'layer-group', color: 'actionSchedule' },
	{ action: 'finish', url: `${LINK_SCHEME}://finish`, icon: 'check', color: 'actionComplete' },
] as const;

const SIRI_STEPS = ['create', 'paste', 'name', 'dictate'] as const;
const LAUNCHER_STEPS = ['hold', 'drag'] as const;

function InstructionList({ title, steps }: { title: string; steps: string[] }) {
	return (
		<Section title={title}>
			{steps.map((step, index) => (
				<Segment key={step} style={styles.step}>
					<Text variant="action" color="actionPrimary" style={styles.stepNumber}>
						{index + 1}
					</Text>
					<Text style={styles.stepText}>{step}</Text>
				</Segment>
			))}
		</Section>
	);
}

/** The Settings page with the links for assistants and how to set them up. */
export function LinksScreen() {
	const t = useTranslator();
	const context = useAppContext();
	return (
		<Screen>
			<BackHeader title={t('capture.links.title')} />
			<ScreenScrollView>
				<Section title={t('capture.links.tapToCopy')}>
					{LINKS.map(({ action, url, icon, color }) => (
						<Row
							key={action}
							icon={icon}
							iconColor={color}
							label={t(`capture.links.${action}.label`)}
							trailing={<Icon name="copy" color="textMuted" />}
							onPress={() => copyLink(context, url)}
							note={
								<View style={styles.linkNote}>
									<Text selectable color={color}>
										{url}
									</Text>
									<Text variant="caption" color="textMuted">
										{t(`capture.links.${action}.description`)}
									</Text>
								</View>
							}
						/>
					))}
				</Section>
				{Platform.OS === 'android' ? (
					<InstructionList
						title={t('capture.links.launcher.title')}
						steps={LAUNCHER_STEPS.map(step => t(`capture.links.launcher.${step}`))}
					/>
				) : (
					<InstructionList
						title={t('capture.links.siri.title')}
						steps={SIRI_STEPS.map(step => t(`capture.links.siri.${step}`))}
					/>
				)}
				<Section title={t('capture.links.share.title')}>
					<Row
						icon="share-from-square"
						label={t('capture.links.share.label')}
						note={t('capture.links.share.description')}
					/>
				</Section>
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	linkNote: { gap: SPACING.rowGap },
	step: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset, paddingVertical: SPACING.screenMargin },
	stepNumber: { width: 22, textAlign: 'center' },
	stepText: { flex: 1 },
});
