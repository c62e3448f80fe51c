import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { type CardFormField, type CardFormValues, toFormValues } from '@/lib/editor/cardFormValues';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { CardEditSession } from '@/services/cards/CardEditSession';
import type { Card, Step } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

import { useAppContext } from './useAppContext';

const AUTOSAVE_DELAY_MS = 600;

export type SaveStatus = 'saved' | 'editing' | 'notSaved';

/** `cancelled` means that the user closed the scope question. */
export type SaveResult = 'saved' | 'failed' | 'cancelled';

/** Null cancels the scope question. */
type ScopeAnswer = EditScope | 'discard' | null;
type ScopeResolver = (answer: ScopeAnswer) => void;

export interface CardForm {
	form: UseFormReturn<CardFormValues>;
	/** Saves now, after asking for the scope if that is needed. A toast names a value that cannot be saved. */
	saveForm(): Promise<SaveResult>;
	/** Saves now without a question; edits to an occurrence then apply to that one only. */
	saveWithoutPrompt(): Promise<boolean>;
	/** Sets fields from a picker and saves them. */
	changeFields(changes: Partial<CardFormValues>): void;
	discardChanges(): void;
}

/** The props of an editor control whose value is picked instead of typed. */
export interface FieldProps {
	control: Control<CardFormValues>;
	onChange: CardForm['changeFields'];
}

interface CardFormState {
	/** Keeps its identity, so that a change of `status` need not render the fields. */
	cardForm: CardForm;
	status: SaveStatus;
	/** Set while the scope question is open. */
	resolveScope: ScopeResolver | null;
}

function createCardForm(
	context: AppContext,
	card: Card,
	form: CardForm['form'],
	setStatus: (status: SaveStatus) => void,
	setScopeResolver: Dispatch<SetStateAction<ScopeResolver | null>>,
) {
	const session = new CardEditSession(context, card, form.getValues);
	let isApplyingStoredValues = false;
	let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

	function setFields(changes: Partial<CardFormValues>) {
		for (const [name, value] of Object.entries(changes)) form.setValue(name as CardFormField, value);
	}

	function applyStoredValues() {
		isApplyingStoredValues = true;
		setFields(session.getExternalChanges());
		isApplyingStoredValues = false;
	}

	async function saveWithoutPrompt(options?: { isTyping: boolean }): Promise<boolean> {
		const isSaved = (await session.save(options)) && session.findError() === undefined;
		applyStoredValues();
		if (isSaved) setStatus(session.hasUnsavedChanges() ? 'editing' : 'saved');
		else setStatus('notSaved');
		return isSaved;
	}

	async function saveForm(): Promise<SaveResult> {
		if (session.needsScope()) {
			const answer = await new Promise<ScopeAnswer>(resolve => setScopeResolver(() => resolve));
			setScopeResolver(null);
			if (answer === 'discard') discardChanges();
			else session.setScope(answer);
			if (answer === null) return 'cancelled';
		}
		if (await saveWithoutPrompt()) return 'saved';
		const message = session.findError();
		if (message !== undefined) showToast(context, { tone: 'error', message });
		return 'failed';
	}

	function changeFields(changes: Partial<CardFormValues>) {
		setFields(changes);
		// A sheet adds its typed text when the app leaves the foreground, where no question can be answered.
		void (context.adapters.lifecycle.isForeground() ? saveForm() : session.suspend());
	}

	function discardChanges() {
		session.discardEdits();
		applyStoredValues();
		form.clearErrors();
		setStatus('saved');
	}

	function handleEdit(name: CardFormField) {
		session.markEdited(name);
		clearTimeout(autosaveTimer);
		setStatus(session.hasUnsavedChanges() ? 'editing' : 'saved');
		// The scope question would interrupt typing, so such edits wait for the next explicit save.
		if (session.needsScope()) return;
		autosaveTimer = setTimeout(() => void saveWithoutPrompt({ isTyping: true }), AUTOSAVE_DELAY_MS);
	}

	/** Returns the function that stops autosaving, which saves one last time. */
	function startAutosave() {
		const unsubscribeFromForm = form.subscribe({
			formState: { values: true },
			callback({ name }) {
				if (name !== undefined && !isApplyingStoredValues) handleEdit(name.split('.')[0] as CardFormField);
			},
		});
		const unsubscribeFromLifecycle = context.adapters.lifecycle.subscribe(
			isForeground => void (isForeground ? session.resume() : session.suspend()),
		);
		return () => {
			clearTimeout(autosaveTimer);
			unsubscribeFromForm();
			unsubscribeFromLifecycle();
			void session.save();
		};
	}

	return { form, applyStoredValues, startAutosave, saveWithoutPrompt, saveForm, changeFields, discardChanges };
}

/** The editor's form. Typing is saved after a pause, on leaving the foreground and on unmounting. */
export function useCardForm(card: Card, steps: readonly Step[]): CardFormState {
	const context = useAppContext();
	const form = useForm<CardFormValues>({ defaultValues: toFormValues(card, steps), mode: 'onChange' });
	const [status, setStatus] = useState<SaveStatus>('saved');
	const [resolveScope, setScopeResolver] = useState<ScopeResolver | null>(null);
	const [cardForm] = useState(() => createCardForm(context, card, form, setStatus, setScopeResolver));

	useEffect(() => cardForm.applyStoredValues(), [cardForm, card, steps]);
	useEffect(() => cardForm.startAutosave(), [cardForm]);

	return { cardForm, status, resolveScope };
}
