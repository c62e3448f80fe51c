import { useLocalSearchParams } from 'expo-router';

import { LocationPicker } from '@/components/places/LocationPicker';

export default function PlaceRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <LocationPicker cardId={id} />;
}
