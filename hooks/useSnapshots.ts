import { useCallback, useEffect, useState } from 'react';

import { listSnapshots } from '@/services/backup/snapshots';
import type { DatabaseSnapshot } from '@/types/backup';

import { useAdapters } from './useAdapters';

/** Lists the restore points, newest first. It needs no running app, so the database error screen can use it. */
export function useSnapshots() {
	const adapters = useAdapters();
	const [snapshots, setSnapshots] = useState<DatabaseSnapshot[] | 'loading' | 'failed'>('loading');
	const reload = useCallback(() => {
		listSnapshots(adapters).then(setSnapshots, () => setSnapshots('failed'));
	}, [adapters]);
	useEffect(reload, [reload]);
	return { snapshots, reload };
}
