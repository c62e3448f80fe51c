import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { DEFAULT_RADIUS_M, RADIUS_CHOICES_M } from '@/config/reminders';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { findLocationOwner, findLocationReminder } from '@/lib/cards/findCard';
import { isLocationLimitReached } from '@/lib/location/activeLocations';
import { formatCoordinate, parseCoordinates } from '@/lib/location/coordinates';
import { formatRadius } from '@/lib/location/formatLocation';
import { isSuccess } from '@/services/actions/runAction';
import {
	removeLocationReminder,
	requestLocationAlertPermissions,
	setLocationReminder,
} from '@/services/location/setLocationReminder';
import { SPACING } from '@/styles/tokens';
import type { Coordinates } from '@/types/adapters/reminders';
import type { Card } from '@/types/card';
import type { LocationReminder } from '@/types/location';

import { LocationFieldRows, type LocationFormValues } from './LocationFieldRows';
import { PinSelector } from './PinSelector';
import { useLocationAlertNotice } from './useLocationAlertNotice';

function getDefaultValues(location: LocationReminder | undefined): LocationFormValues {
	if (!location) return { label: '', lat: '', lng: '', radiusM: DEFAULT_RADIUS_M };
	const { label, lat, lng, radiusM } = location;
	return { label, lat: formatCoordinate(lat), lng: formatCoordinate(lng), radiusM };
}

export function LocationForm({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	const goBack = useGoBack();
	const notice = useLocationAlertNotice({ willRequest: true });
	const willPrompt = useAppStore(state => state.permissions.backgroundLocation === 'undetermined');
	const location = useTables((tables, today) => findLocationReminder(tables, today, card));
	const isLimitReached = useTables((tables, today) =>
		isLocationLimitReached(tables, today, findLocationOwner(tables, today, card)),
	);
	const limitReason = isLimitReached ? t('location.limitReached', { limit: MAX_LOCATION_REMINDER_COUNT }) : null;

	const { control, formState, handleSubmit, setValue } = useForm({ defaultValues: getDefaultValues(location) });
	const { isDirty, isSubmitting } = formState;
	const [lat, lng, radiusM] = useWatch({ control, name: ['lat', 'lng', 'radiusM'] });
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const [isLeaving, setIsLeaving] = useState(false);
	const disablePrevention = usePreventRemove(isDirty && !isLeaving, () => setIsConfirmingDiscard(true));

	function leaveScreen(): void {
		setIsLeaving(true);
		setIsConfirmingDiscard(false);
		disablePrevention();
		goBack();
	}

	function setPin(pin: Coordinates): void {
		setValue('lat', formatCoordinate(pin.lat), { shouldDirty: true, shouldValidate: true });
		setValue('lng', formatCoordinate(pin.lng), { shouldDirty: true, shouldValidate: true });
	}

	async function saveLocation(values: LocationFormValues): Promise<void> {
		const pin = parseCoordinates(values);
		if (!pin || !isSuccess(await setLocationReminder(context, card.id, { ...values, ...pin }))) return;
		leaveScreen();
		await requestLocationAlertPermissions(context);
	}

	async function removeLocation(): Promise<void> {
		if (isSuccess(await removeLocationReminder(context, card.id))) leaveScreen();
	}

	return (
		<>
			<ScreenScrollView>
				{(limitReason || notice) && (
					<View style={styles.notes}>{limitReason ? <Note color="actionPrimary">{limitReason}</Note> : notice}</View>
				)}
				<PinSelector pin={parseCoordinates({ lat, lng })} radiusM={radiusM} onPinChange={setPin} />
				<LocationFieldRows control={control} onPinChange={setPin} />
				<Section title={t('location.radius')}>
					<SegmentedChoice
						label={t('location.radius')}
						choices={RADIUS_CHOICES_M.map(value => ({ value, label: formatRadius(value, t) }))}
						value={radiusM}
						onSelect={value => setValue('radiusM', value, { shouldDirty: true })}
					/>
				</Section>
				<View style={styles.notes}>
					<Note>{t('location.privacy')}</Note>
					{willPrompt && !notice && <Note>{t('location.permissionPreview')}</Note>}
					{card.ruleId !== null && <Note icon="repeat">{t('location.appliesToSeries')}</Note>}
				</View>
			</ScreenScrollView>
			<SegmentBar roundEdge="bottom">
				{location && (
					<ActionButton variant="outline" color="actionDelete" label={t('location.remove')} onPress={removeLocation} />
				)}
				<ActionButton
					label={t('location.save')}
					disabledReason={limitReason}
					onPress={() => !isSubmitting && handleSubmit(saveLocation)()}
				/>
			</SegmentBar>
			{isConfirmingDiscard && (
				<ConfirmDialog
					title={t('location.discard.title')}
					message={t('location.discard.message')}
					confirmLabel={t('common.discard')}
					color="actionDelete"
					onConfirm={leaveScreen}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	notes: { gap: SPACING.groupGap, paddingHorizontal: SPACING.inset, paddingVertical: SPACING.segmentGap },
});
