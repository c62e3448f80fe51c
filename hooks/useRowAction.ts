import { useState } from 'react';

import { useAdapters } from './useAdapters';

const ROW_ACTION_DELAY_MS = 350;

/**
 * Delays an action that removes a row. The row confirms the tap meanwhile, and the second tap of a
 * double tap cannot land on the row that moves up. Lists recycle rows, so `rowKey` identifies the content.
 */
export function useRowAction(rowKey: string, action: () => Promise<unknown>) {
	const { haptics } = useAdapters();
	const [pendingKey, setPendingKey] = useState<string | null>(null);
	const isPending = pendingKey === rowKey;

	async function runAction() {
		await action();
		setPendingKey(currentKey => (currentKey === rowKey ? null : currentKey));
	}

	function startAction() {
		if (isPending) return;
		setPendingKey(rowKey);
		haptics.play('selection');
		setTimeout(() => void runAction(), ROW_ACTION_DELAY_MS);
	}

	return { isPending, startAction };
}
