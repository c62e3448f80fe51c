import { useLocalSearchParams } from 'expo-router';

import { CardEditorScreen } from '@/components/editor/CardEditorScreen';

export default function CardRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <CardEditorScreen key={id} cardId={id} />;
}
