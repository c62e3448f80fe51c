import { Linking, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { findLinks } from '@/lib/links/findLinks';
import { showToast } from '@/services/actions/toasts';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

const MAX_LINK_COUNT = 5;

interface NoteLinksProps {
	notes: string;
	fill?: ColorName;
	/** A press is ignored when this returns false. */
	canOpen?: () => boolean;
}

/** A chip for each web link in `notes`, which opens it in the browser. */
export function NoteLinks({ notes, fill, canOpen = () => true }: NoteLinksProps) {
	const t = useTranslator();
	const context = useAppContext();
	const links = findLinks(notes).slice(0, MAX_LINK_COUNT);
	if (links.length === 0) return null;

	function openLink(url: string) {
		if (!canOpen()) return;
		Linking.openURL(url).catch(() => showToast(context, { tone: 'error', message: t('today.linkFailed') }));
	}

	return (
		<View style={styles.links}>
			{links.map(({ url, host }) => (
				<Chip key={url} icon="arrow-up-right-from-square" label={host} fill={fill} onPress={() => openLink(url)} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.segmentGap, pointerEvents: 'box-none' },
});
