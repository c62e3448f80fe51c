/** Yields `items` in order and removes each one, so that a large file's rows and their results never both fill memory. */
export function* drainArray<Item>(items: Item[]): Generator<Item> {
	items.reverse();
	while (items.length > 0) yield items.pop() as Item;
}
