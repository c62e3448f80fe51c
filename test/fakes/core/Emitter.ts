/** A list of listeners, for fakes that push events to the app. */
export class Emitter<Value = void> {
	private readonly listeners = new Set<(value: Value) => void>();

	subscribe(listener: (value: Value) => void): () => void {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	}

	emit(value: Value): void {
		for (const listener of [...this.listeners]) listener(value);
	}
}
