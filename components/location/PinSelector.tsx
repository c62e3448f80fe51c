import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppStore } from '@/hooks/useAppStore';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useLocationAvailability } from '@/hooks/useLocationAvailability';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { formatRadius } from '@/lib/location/formatLocation';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocationMapProps } from '@/types/adapters/reminders';

import { RadiusDiagram } from './RadiusDiagram';

/** The diagram or the map, with the two ways to set the pin without typing. The map mounts only after consent. */
export function PinSelector(props: Pick<LocationMapProps, 'pin' | 'radiusM' | 'onPinChange'>) {
	const { pin, radiusM, onPinChange } = props;
	const t = useTranslator();
	const { colors } = useTheme();
	const { LocationMap } = useAdapters();
	const availability = useLocationAvailability();
	const isLocationGranted = useAppStore(state => state.permissions.location === 'granted');
	const { status, requestPosition } = useCurrentPosition(onPinChange);
	const [mapState, setMapState] = useState<'hidden' | 'confirming' | 'shown'>('hidden');

	const isMapShown = mapState === 'shown';
	const diagram = <RadiusDiagram radiusM={radiusM} hasPin={pin !== null} />;
	const emptyCaption = t(isMapShown ? 'location.mapHint' : 'location.noPin');
	const locatingReason = status === 'locating' ? t('location.locating') : null;
	return (
		<>
			<View
				style={[styles.frame, isMapShown && styles.mapFrame, SHAPES.segment, { backgroundColor: colors.surfaceLow }]}
			>
				{isMapShown && LocationMap ? (
					<Suspense fallback={diagram}>
						<LocationMap {...props} color={colors.actionPrimary} accessibilityLabel={t('location.map')} />
					</Suspense>
				) : (
					diagram
				)}
				<View style={[styles.caption, SHAPES.chip, isMapShown && { backgroundColor: colors.surfaceLow }]}>
					<Text variant="labelSmall" color="textMuted">
						{pin ? formatRadius(radiusM, t) : emptyCaption}
					</Text>
				</View>
			</View>
			<SegmentBar>
				<SegmentButton
					fill="surface"
					icon="location-crosshairs"
					iconColor="actionPrimary"
					label={locatingReason ?? t('location.useCurrentPosition')}
					disabledReason={availability === 'available' ? locatingReason : t(`location.${availability}`)}
					onPress={requestPosition}
				/>
				{LocationMap && (
					<SegmentButton
						fill="surface"
						icon="map"
						iconColor="actionSchedule"
						label={t(isMapShown ? 'location.hideMap' : 'location.showMap')}
						onPress={() => setMapState(isMapShown ? 'hidden' : 'confirming')}
					/>
				)}
			</SegmentBar>
			{status === 'denied' && !isLocationGranted && (
				<View style={styles.notice}>
					<Note color="actionDelete">{t('permissions.locationOff')}</Note>
				</View>
			)}
			{status === 'failed' && (
				<View style={styles.notice}>
					<Note color="actionDelete">{t('location.positionFailed')}</Note>
				</View>
			)}
			{mapState === 'confirming' && (
				<ConfirmDialog
					title={t('location.mapConsent.title')}
					message={t('location.mapConsent.message')}
					confirmLabel={t('location.showMap')}
					color="actionSchedule"
					onConfirm={() => setMapState('shown')}
					onClose={() => setMapState('hidden')}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	frame: { flexGrow: 1, minHeight: 130, overflow: 'hidden' },
	mapFrame: { minHeight: 260 },
	// The map's legal notice and logo occupy its bottom corners.
	caption: {
		position: 'absolute',
		top: SPACING.groupGap,
		right: SPACING.groupGap,
		paddingHorizontal: SPACING.groupGap,
		paddingVertical: SPACING.segmentGap,
		pointerEvents: 'none',
	},
	notice: { paddingHorizontal: SPACING.inset },
});
