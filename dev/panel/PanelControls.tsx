import type { ReactNode } from 'react';

import type { PreviewAdapters } from '../adapters/createPreviewAdapters';

export interface ControlsProps {
	fakes: PreviewAdapters;
}

interface FieldProps<Value> {
	label: string;
	value: Value;
	onChange: (value: Value) => void;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
	return (
		<section className="panel-section" aria-label={title}>
			<h2>{title}</h2>
			{children}
		</section>
	);
}

export function PanelButton({ label, onPress }: { label: string; onPress: () => void }) {
	return (
		<button type="button" onClick={onPress}>
			{label}
		</button>
	);
}

export function PanelSelect<Value extends string>(props: FieldProps<Value> & { options: readonly Value[] }) {
	const { label, value, options, onChange } = props;
	return (
		<label>
			{label}
			<select value={value} onChange={event => onChange(event.target.value as Value)}>
				{options.map(option => (
					<option key={option}>{option}</option>
				))}
			</select>
		</label>
	);
}

export function PanelCheckbox({ label, value, onChange }: FieldProps<boolean>) {
	return (
		<label>
			{label}
			<input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
		</label>
	);
}

export function PanelTextField({ label, value, onChange }: FieldProps<string>) {
	return (
		<label className="panel-text-field">
			{label}
			<textarea rows={2} value={value} onChange={event => onChange(event.target.value)} />
		</label>
	);
}

/** Each item is text, optionally followed by `PanelButton`s. */
export function PanelList({ items, emptyText = 'None' }: { items: ReactNode[]; emptyText?: string }) {
	return (
		<ul>
			{items.length === 0 ? <li className="panel-empty">{emptyText}</li> : null}
			{items.map((item, index) => (
				<li key={index}>{item}</li>
			))}
		</ul>
	);
}
