import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useState } from 'react';

export type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * FlashList updates its layout state while it renders, so a deferred render that React interrupts leaves that state
 * at odds with `data`, and the list throws. This passes it new props only after their commit, before the paint.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
	const [committedProps, setCommittedProps] = useState(props);
	// eslint-disable-next-line react-hooks/set-state-in-effect -- The synchronous render is the purpose.
	useLayoutEffect(() => setCommittedProps(props), [props]);
	return <FlashList {...committedProps} />;
}
