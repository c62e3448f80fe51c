import { useLocalSearchParams, useRouter } from 'expo-router';

import { FocusScreen } from '@/components/focus/FocusScreen';

export default function FocusRoute() {
	const { cardId } = useLocalSearchParams<{ cardId?: string }>();
	const router = useRouter();
	return <FocusScreen requestedCardId={cardId} onRequestHandled={() => router.setParams({ cardId: undefined })} />;
}
