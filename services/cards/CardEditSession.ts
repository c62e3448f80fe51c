import * as v from 'valibot';

import { isOccurrence } from '@/lib/cards/cardState';
import { listSteps, resolveCard } from '@/lib/cards/findCard';
import {
	type CardFormField,
	type CardFormValues,
	findFieldError,
	listChangedFields,
	pickFields,
	toFormValues,
} from '@/lib/editor/cardFormValues';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { isSuccess } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import type { Card } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

import { updateCard } from './updateCard';

/** Holds the edits that wait for the scope question while the app is in the background. */
const PENDING_EDIT_FLAG = 'pendingCardEdit';

const pendingEditSchema = v.object({
	cardId: v.string(),
	changes: v.custom<Partial<CardFormValues>>(value => typeof value === 'object' && value !== null),
});

/** Applies, to that occurrence only, the edits that were waiting for their scope when the app was ended. */
export async function applyPendingEdit(context: AppContext): Promise<void> {
	const edit = parseJsonFlag(context.store.getState().flags[PENDING_EDIT_FLAG], pendingEditSchema);
	if (!edit) return;
	const { status } = await updateCard(context, edit.cardId, edit.changes);
	if (status !== 'failed') await setFlag(context, PENDING_EDIT_FLAG, null);
}

/** One visit to the editor. The form holds the values; this holds which of them the user edited, and the scope. */
export class CardEditSession {
	private readonly editedNames = new Set<CardFormField>();
	private scope: EditScope | null = null;
	private isCancelled = false;

	constructor(
		private readonly context: AppContext,
		private readonly initialCard: Card,
		private readonly getValues: () => CardFormValues,
	) {}

	markEdited(name: CardFormField): void {
		this.editedNames.add(name);
		this.isCancelled = false;
	}

	hasUnsavedChanges(): boolean {
		return this.listUnsavedNames().length > 0;
	}

	/** Returns the user's message for the first edited value that cannot be saved. */
	findError(): string | undefined {
		return findFieldError(this.readCard(), this.pickValues(this.listUnsavedNames()));
	}

	/** Returns whether saving needs the answer to "Only this" or "All upcoming". */
	needsScope(): boolean {
		const card = this.readCard();
		if (this.scope !== null || card.status !== 'open' || !isOccurrence(card)) return false;
		// A planned date always belongs to one occurrence.
		return this.listValidNames().some(name => name !== 'plannedDate');
	}

	/** A null `scope` cancels the question: nothing is saved until the user edits or answers again. */
	setScope(scope: EditScope | null): void {
		this.scope = scope;
		this.isCancelled = scope === null;
	}

	/**
	 * Saves the valid changes in one transaction, and resolves to whether that succeeded. Without a scope it saves one
	 * occurrence. While `isTyping`, a step whose text was erased is not deleted yet.
	 */
	async save({ isTyping = false } = {}): Promise<boolean> {
		if (this.isCancelled) return false;
		// An edited value that equals the stored one is sent too, because an earlier save may still be in the queue.
		const names = this.listValidNames([...this.editedNames]).filter(
			name => !(isTyping && name === 'steps' && this.hasErasedStep()),
		);
		const changes = this.pickValues(names);
		const options = { scope: this.scope ?? 'single', baseline: this.initialCard };
		if (names.length > 0 && !isSuccess(await updateCard(this.context, this.initialCard.id, changes, options))) {
			return false;
		}
		const unsavedNames = this.listUnsavedNames();
		for (const name of this.editedNames) if (!unsavedNames.includes(name)) this.editedNames.delete(name);
		return true;
	}

	/** Keeps the changes in case the app is ended, without answering the scope question for the user. */
	async suspend(): Promise<void> {
		if (!this.needsScope()) {
			await this.save({ isTyping: true });
		} else if (!this.isCancelled) {
			const edit = { cardId: this.initialCard.id, changes: this.pickValues(this.listValidNames()) };
			await setFlag(this.context, PENDING_EDIT_FLAG, JSON.stringify(edit));
		}
	}

	async resume(): Promise<void> {
		if (PENDING_EDIT_FLAG in this.context.store.getState().flags) await setFlag(this.context, PENDING_EDIT_FLAG, null);
	}

	discardEdits(): void {
		this.editedNames.clear();
	}

	/** Returns the stored values that the form lacks, except for the fields that the user has edited. */
	getExternalChanges(): Partial<CardFormValues> {
		const storedValues = this.readStoredValues();
		const names = listChangedFields(this.getValues(), storedValues).filter(name => !this.editedNames.has(name));
		return pickFields(storedValues, names);
	}

	private listUnsavedNames(): CardFormField[] {
		return listChangedFields(this.getValues(), this.readStoredValues()).filter(name => this.editedNames.has(name));
	}

	private listValidNames(names = this.listUnsavedNames()): CardFormField[] {
		const card = this.readCard();
		return names.filter(name => !findFieldError(card, this.pickValues([name])));
	}

	private hasErasedStep(): boolean {
		const storedIds = new Set(this.readStoredValues().steps.map(step => step.id));
		return this.getValues().steps.some(step => storedIds.has(step.id) && step.text.trim() === '');
	}

	private pickValues(names: CardFormField[]): Partial<CardFormValues> {
		return pickFields(this.getValues(), names);
	}

	private readCard(): Card {
		const { tables, planningDate } = this.context.store.getState();
		return resolveCard(tables, planningDate, this.initialCard.id) ?? this.initialCard;
	}

	private readStoredValues(): CardFormValues {
		const { tables, planningDate } = this.context.store.getState();
		const card = this.readCard();
		return toFormValues(card, listSteps(tables, planningDate, card));
	}
}
