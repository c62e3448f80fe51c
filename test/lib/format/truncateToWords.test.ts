import { truncateToWords } from '@/lib/format/truncateToWords';

test.each([
	['Scope review', 'Scope'],
	['Call Sam back', 'Call Sam'],
	['Pay the rent', 'Pay'],
	['Reimbursement form', ''],
	['评审设计稿', '评审设计'],
	['换床单（老家）', '换床单'],
	['Fix 设计稿', 'Fix 设'],
	['Do 设计稿', 'Do 设计'],
])('the whole words of "%s" that fit four ems are "%s"', (title, expected) => {
	expect(truncateToWords(title, 44, 11)).toBe(expected);
});
