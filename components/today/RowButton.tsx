import { StyleSheet } from 'react-native';

import { SegmentButton, type SegmentButtonProps } from '@/components/ui/Segment';
import { SPACING } from '@/styles/tokens';

/** The button at the end of a card row in a sheet. */
export function RowButton(props: SegmentButtonProps) {
	return <SegmentButton color="actionPrimary" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.screenMargin } });
