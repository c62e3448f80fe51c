import { isOccurrence } from '@/lib/cards/cardState';
import { findCard, listSteps } from '@/lib/cards/findCard';
import {
	type CardFormField,
	type CardFormValues,
	findFieldError,
	listChangedFields,
	pickFields,
	toFormValues,
} from '@/lib/editor/cardFormValues';
import { isSuccess } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { TaskQueue } from '@/services/app/TaskQueue';
import type { Card, Step } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

import { setSteps } from './steps';
import { updateCard } from './updateCard';

/** One visit to the editor. It saves only the fields that the user changed, and remembers the chosen scope. */
export class CardEditSession {
	private readonly saveQueue = new TaskQueue();
	private scope: EditScope | null = null;
	/** The form's values as of the last save, before normalization. */
	private savedValues: CardFormValues;
	/** The store's values as last seen. A later difference comes from outside the editor. */
	private storedValues: CardFormValues;

	constructor(
		private readonly context: AppContext,
		private readonly initialCard: Card,
		initialSteps: readonly Step[],
	) {
		this.savedValues = toFormValues(initialCard, initialSteps);
		this.storedValues = this.savedValues;
	}

	getSavedValues(): CardFormValues {
		return this.savedValues;
	}

	hasUnsavedChanges(values: CardFormValues): boolean {
		return listChangedFields(values, this.savedValues).length > 0;
	}

	/** Returns whether saving `values` needs the answer to "Only this" or "This and following". */
	needsScope(values: CardFormValues): boolean {
		const card = this.findStoredCard();
		if (this.scope !== null || card?.status !== 'open' || !isOccurrence(card)) return false;
		// A planned date always belongs to one occurrence.
		return this.listValidChanges(values).some(name => name !== 'plannedDate');
	}

	setScope(scope: EditScope): void {
		this.scope = scope;
	}

	/** Saves every valid change, and resolves to whether none remains. Without a scope it saves one occurrence. */
	save(values: CardFormValues): Promise<boolean> {
		return this.saveQueue.enqueue(async () => {
			const { context, initialCard } = this;
			const scope = this.scope ?? 'single';
			const changedNames = this.listValidChanges(values);
			const fieldNames = changedNames.filter(name => name !== 'steps');
			if (fieldNames.length > 0) {
				const options = { scope, baseline: initialCard };
				const isSaved = isSuccess(await updateCard(context, initialCard.id, pickFields(values, fieldNames), options));
				if (!isSaved) return false;
				this.markSaved(values, fieldNames);
			}
			if (changedNames.includes('steps')) {
				const isSaved = isSuccess(await setSteps(context, initialCard.id, values.steps, scope));
				if (!isSaved) return false;
				this.markSaved(values, ['steps']);
			}
			return !this.hasUnsavedChanges(values);
		});
	}

	/** Returns the fields that changed outside the editor since the last call, except those edited in `values`. */
	takeExternalChanges(values: CardFormValues): Partial<CardFormValues> {
		// During a save the store holds this session's own uncommitted write.
		if (!this.saveQueue.isIdle) return {};
		const storedValues = this.readStoredValues();
		const editedNames = listChangedFields(values, this.savedValues);
		const names = listChangedFields(storedValues, this.storedValues).filter(name => !editedNames.includes(name));
		this.markSaved(storedValues, names);
		return pickFields(storedValues, names);
	}

	private listValidChanges(values: CardFormValues): CardFormField[] {
		const isValid = (name: CardFormField) => !findFieldError(this.storedValues, pickFields(values, [name]));
		return listChangedFields(values, this.savedValues).filter(isValid);
	}

	private markSaved(values: CardFormValues, names: CardFormField[]): void {
		this.savedValues = { ...this.savedValues, ...pickFields(values, names) };
		this.storedValues = { ...this.storedValues, ...pickFields(this.readStoredValues(), names) };
	}

	private findStoredCard(): Card | undefined {
		const { tables, planningDate: date } = this.context.store.getState();
		return findCard(tables, date, this.initialCard.id);
	}

	private readStoredValues(): CardFormValues {
		const { tables, planningDate: date } = this.context.store.getState();
		const card = this.findStoredCard();
		return card ? toFormValues(card, listSteps(tables, date, card)) : this.storedValues;
	}
}
