import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/** Like `useIsFocused`, but the selected tab also counts under a sheet or a screen, which can reveal it at any time. */
export function useIsSelectedRoute(): boolean {
	const { key } = useRoute();
	return useNavigationState(state => state.routes[state.index]?.key === key);
}
