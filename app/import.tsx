import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute() {
	return <ImportScreen />;
}
