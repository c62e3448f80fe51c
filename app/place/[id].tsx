import { useLocalSearchParams } from 'expo-router';

import { LocationPicker } from '@/components/location/LocationPicker';

export default function LocationRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <LocationPicker cardId={id} />;
}
