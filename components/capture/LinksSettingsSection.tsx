import { useRouter } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useTranslator } from '@/hooks/useTranslator';

export function LinksSettingsSection() {
	const t = useTranslator();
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
