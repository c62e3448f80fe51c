import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type CardFormField, type CardFormValues, toFormValues } from '@/lib/editor/cardFormValues';
import { CardEditSession } from '@/services/cards/CardEditSession';
import type { Card, Step } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

import { useAppContext } from './useAppContext';

const AUTOSAVE_DELAY_MS = 600;

export type SaveStatus = 'saved' | 'editing' | 'notSaved';

/** `cancelled` means that the user closed the scope question. */
export type SaveResult = 'saved' | 'failed' | 'cancelled';

type ScopeAnswerer = (scope: EditScope | null) => void;

export interface CardForm {
	form: UseFormReturn<CardFormValues>;
	/** Saves now, after asking for the scope if that is needed. */
	saveForm(): Promise<SaveResult>;
	/** Saves now without a question; edits to an occurrence then apply to that one only. */
	saveSilently(): Promise<boolean>;
	/** Sets fields from a picker and saves them. */
	changeFields(changes: Partial<CardFormValues>): void;
	discardChanges(): void;
}

interface CardFormState {
	/** Keeps its identity, so that a change of `status` need not render the fields. */
	cardForm: CardForm;
	status: SaveStatus;
	/** Set while the scope question is open. Null cancels it. */
	answerScope: ScopeAnswerer | null;
}

function createCardForm(
	form: CardForm['form'],
	session: CardEditSession,
	setStatus: (status: SaveStatus) => void,
	setAnswerScope: Dispatch<SetStateAction<ScopeAnswerer | null>>,
) {
	function setFields(changes: Partial<CardFormValues>) {
		for (const [name, value] of Object.entries(changes)) form.setValue(name as CardFormField, value);
	}

	function applyExternalChanges() {
		setFields(session.takeExternalChanges(form.getValues()));
	}

	async function saveSilently(): Promise<boolean> {
		const isSaved = await session.save(form.getValues());
		applyExternalChanges();
		if (isSaved) setStatus(session.hasUnsavedChanges(form.getValues()) ? 'editing' : 'saved');
		else setStatus('notSaved');
		return isSaved;
	}

	async function saveForm(): Promise<SaveResult> {
		if (session.needsScope(form.getValues())) {
			const scope = await new Promise<EditScope | null>(resolve => setAnswerScope(() => resolve));
			setAnswerScope(null);
			if (scope === null) return 'cancelled';
			session.setScope(scope);
		}
		return (await saveSilently()) ? 'saved' : 'failed';
	}

	function changeFields(changes: Partial<CardFormValues>) {
		setFields(changes);
		void saveForm();
	}

	function discardChanges() {
		setFields(session.getSavedValues());
		form.clearErrors();
	}

	return { form, applyExternalChanges, saveSilently, saveForm, changeFields, discardChanges };
}

/** The editor's form. Typing is saved after a pause, on leaving the foreground and on unmounting. */
export function useCardForm(card: Card, steps: readonly Step[]): CardFormState {
	const context = useAppContext();
	const form = useForm<CardFormValues>({ defaultValues: toFormValues(card, steps), mode: 'onChange' });
	const [session] = useState(() => new CardEditSession(context, card, steps));
	const [status, setStatus] = useState<SaveStatus>('saved');
	const [answerScope, setAnswerScope] = useState<ScopeAnswerer | null>(null);
	const [cardForm] = useState(() => createCardForm(form, session, setStatus, setAnswerScope));

	useEffect(() => cardForm.applyExternalChanges(), [cardForm, card, steps]);

	useEffect(() => {
		const saveInBackground = () => void cardForm.saveSilently();
		let timer: ReturnType<typeof setTimeout> | undefined;
		const unsubscribeFromForm = form.subscribe({
			formState: { values: true },
			callback({ values }) {
				clearTimeout(timer);
				setStatus(session.hasUnsavedChanges(values) ? 'editing' : 'saved');
				// The scope question would interrupt typing, so such edits wait for the next explicit save.
				if (!session.needsScope(values)) timer = setTimeout(saveInBackground, AUTOSAVE_DELAY_MS);
			},
		});
		const unsubscribeFromLifecycle = context.adapters.lifecycle.subscribe(isForeground => {
			if (!isForeground) saveInBackground();
		});
		return () => {
			clearTimeout(timer);
			unsubscribeFromForm();
			unsubscribeFromLifecycle();
			void session.save(form.getValues());
		};
	}, [cardForm, context, form, session]);

	return { cardForm, status, answerScope };
}
