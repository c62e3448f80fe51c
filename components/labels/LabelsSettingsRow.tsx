import { useRouter } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';

export function LabelsSettingsRow() {
	const t = useTranslator();
	const router = useRouter();
	return (
		<Row
			icon="hashtag"
			label={t('deck.labels.title')}
			trailing={<Icon name="chevron-right" size={13} color="textMuted" />}
			onPress={() => router.navigate('/labels')}
		/>
	);
}
