import { useLocalSearchParams } from 'expo-router';

import { CardEditorScreen } from '@/components/editor/CardEditorScreen';

export default function CardRoute() {
	const { id, previousId } = useLocalSearchParams<{ id: string; previousId?: string }>();
	return <CardEditorScreen key={id} cardId={id} previousCardId={previousId} />;
}
