import type { Control } from 'react-hook-form';

import type { CardFormValues } from '@/lib/editor/cardFormValues';

/** The props of an editor control whose value is picked instead of typed. */
export interface FieldProps {
	control: Control<CardFormValues>;
	onChange: (changes: Partial<CardFormValues>) => void;
}
