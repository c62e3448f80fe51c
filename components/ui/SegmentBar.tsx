import { Children, createContext, isValidElement, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SHAPES } from '@/styles/shapes';
import { RADII, SPACING } from '@/styles/tokens';

type RoundEdge = 'top' | 'bottom';

const SegmentShapeContext = createContext<ViewStyle>(SHAPES.segment);

/** Returns the corners and the flex share that the enclosing `SegmentBar` assigns to its child. */
export function useSegmentShape(): ViewStyle {
	return use(SegmentShapeContext);
}

function getSegmentShape(roundEdge: RoundEdge | undefined, isFirst: boolean, isLast: boolean): ViewStyle {
	const getRadius = (edge: RoundEdge, isOuter: boolean) =>
		edge === roundEdge && isOuter ? RADII.outer : RADII.segment;
	return {
		flexGrow: 1,
		flexBasis: 0,
		minWidth: 0,
		borderTopLeftRadius: getRadius('top', isFirst),
		borderTopRightRadius: getRadius('top', isLast),
		borderBottomLeftRadius: getRadius('bottom', isFirst),
		borderBottomRightRadius: getRadius('bottom', isLast),
	};
}

interface SegmentShapeProviderProps {
	roundEdge: RoundEdge | undefined;
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
}

function SegmentShapeProvider({ roundEdge, isFirst, isLast, children }: SegmentShapeProviderProps) {
	const shape = getSegmentShape(roundEdge, isFirst, isLast);
	return <SegmentShapeContext value={shape}>{children}</SegmentShapeContext>;
}

interface SegmentBarProps extends ViewProps {
	/** The edge whose two outer corners are round. */
	roundEdge?: RoundEdge;
	/** Each direct child is one segment; a fragment counts as one child. */
	children: ReactNode;
}

export function SegmentBar({ roundEdge, children, style, ...props }: SegmentBarProps) {
	const segments = Children.toArray(children).filter(isValidElement);
	return (
		<View style={[styles.bar, style]} {...props}>
			{segments.map((segment, index) => (
				<SegmentShapeProvider
					key={segment.key}
					roundEdge={roundEdge}
					isFirst={index === 0}
					isLast={index === segments.length - 1}
				>
					{segment}
				</SegmentShapeProvider>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', gap: SPACING.segmentGap },
});
