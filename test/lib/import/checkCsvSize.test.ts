import { serializeBackup } from '@/lib/backup/serializeBackup';
import { exportCsv } from '@/lib/export/exportCsv';
import { estimateBackupBytes } from '@/lib/import/checkCsvSize';
import { buildBackup } from '@/test/support/backupBuilders';
import { buildRowSet } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

test('the estimate is below the size of a real backup, so a deck that has a backup also has a CSV', () => {
	const { cards, steps, rules } = createDataset({ openCount: 100, completedCount: 100, ruleCount: 5 });
	const rows = buildRowSet({ cards, steps, rules });
	const estimate = estimateBackupBytes(Buffer.byteLength(exportCsv(rows)), cards.length + rules.length, steps.length);
	expect(estimate).toBeLessThan(Buffer.byteLength(serializeBackup(buildBackup(rows))));
});
