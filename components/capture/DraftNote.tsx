import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { MAX_NOTES_LENGTH } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';
import { isPastDeadline } from '@/lib/cards/deadline';
import { getCardFields } from '@/lib/quickAdd/draft';
import { splitHeadline } from '@/lib/quickAdd/title';
import { SPACING } from '@/styles/tokens';
import type { QuickAddDraft, QuickAddResult } from '@/types/quickAdd';

interface DraftNoteProps {
	draft: QuickAddDraft;
	result: QuickAddResult;
}

function selectNote({ draft, result }: DraftNoteProps) {
	const { title, notes = '', tokens, plannedDate, plannedTime = null } = result;
	if (notes.length > MAX_NOTES_LENGTH) return 'tooLong';
	if (!title && draft.text.trim()) return 'needsTitle';
	if (plannedDate && isPastDeadline(getCardFields(result), plannedDate, plannedTime)) return 'plannedAfterDeadline';
	if (notes) return splitHeadline(draft.text).notes ? 'hasNotes' : 'hasDateRange';
	return tokens.length === 0 && !result.offeredCards ? 'hint' : null;
}

/** One line under the chips: what blocks the card, what happens to long text, or what can be typed. */
export function DraftNote(props: DraftNoteProps) {
	const t = useTranslator();
	const note = selectNote(props);
	if (note === null) return null;
	return (
		<View style={styles.note}>
			<Note color={note === 'tooLong' ? 'actionDelete' : 'textMuted'}>
				{t(`capture.${note}`, { limit: MAX_NOTES_LENGTH.toLocaleString('en-US') })}
			</Note>
		</View>
	);
}

const styles = StyleSheet.create({
	note: { paddingHorizontal: SPACING.segmentGap, paddingVertical: SPACING.segmentGap },
});
