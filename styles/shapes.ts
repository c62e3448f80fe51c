import type { ViewStyle } from 'react-native';

import { RADII } from './tokens';

/** Returns a shape whose top-left and bottom-right corners have `radius`. */
function createDiagonalCorners(radius: number): ViewStyle {
	return { borderRadius: RADII.segment, borderTopLeftRadius: radius, borderBottomRightRadius: radius };
}

export const SHAPES = {
	segment: { borderRadius: RADII.segment },
	card: { borderRadius: RADII.card },
	chip: createDiagonalCorners(RADII.chip),
	diagonal: createDiagonalCorners(RADII.outer),
	roundTop: { borderRadius: RADII.segment, borderTopLeftRadius: RADII.outer, borderTopRightRadius: RADII.outer },
	roundBottom: {
		borderRadius: RADII.segment,
		borderBottomLeftRadius: RADII.outer,
		borderBottomRightRadius: RADII.outer,
	},
} satisfies Record<string, ViewStyle>;
