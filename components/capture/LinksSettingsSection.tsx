import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

export function LinksSettingsSection() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Section title={t('capture.links.section')}>
			<Row
				icon="link"
				label={t('capture.links.title')}
				trailing={<Icon name="chevron-right" size={14} color="textMuted" />}
				onPress={() => router.push('/links')}
			/>
		</Section>
	);
}
