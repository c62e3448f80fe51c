import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import type { UndealtCardGroups } from '@/lib/deal/undealtCards';
import { SIZES, SPACING } from '@/styles/tokens';

export type UndealtGroupName = keyof UndealtCardGroups;

export const UNDEALT_GROUP_NAMES = ['late', 'today', 'earlier'] as const;
export const UNDEALT_GROUP_COLORS = { late: 'actionDelete', today: 'actionPrimary', earlier: 'textMuted' } as const;

/** The size of each group that is not empty, as one control. */
export function UndealtGroupCounts({ groups, onPress }: { groups: UndealtCardGroups; onPress: () => void }) {
	const t = useTranslator();
	const counts = UNDEALT_GROUP_NAMES.filter(name => groups[name].length > 0).map(name => ({
		name,
		text: t(`today.empty.groupCounts.${name}`, { count: groups[name].length }),
	}));
	return (
		<Touchable label={counts.map(({ text }) => text).join(', ')} onPress={onPress} style={styles.counts}>
			{counts.map(({ name, text }) => (
				<Text key={name} variant="labelSmall" color={UNDEALT_GROUP_COLORS[name]}>
					{text}
				</Text>
			))}
			<Icon name="chevron-right" size={12} color="textMuted" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	counts: {
		minHeight: SIZES.touchTarget,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignContent: 'center',
		alignItems: 'center',
		justifyContent: 'center',
		columnGap: SPACING.screenMargin,
	},
});
