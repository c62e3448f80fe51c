import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';

export default function TabLayout() {
	return (
		<Tabs tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
			<Tabs.Screen name="index" />
			<Tabs.Screen name="deck" />
			<Tabs.Screen name="calendar" />
			<Tabs.Screen name="review" />
		</Tabs>
	);
}
