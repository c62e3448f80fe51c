import { Sheet } from '@/components/ui/Sheet';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuickAddParams } from '@/hooks/useQuickAddParams';
import { useTranslator } from '@/hooks/useTranslator';

import { QuickAddForm } from './QuickAddForm';

export function QuickAddSheet() {
	const t = useTranslator();
	const goBack = useGoBack();
	const defaultPlan = useQuickAddParams();
	return (
		<Sheet title={t('capture.title')} isTitleHidden isScrollable={false} onClose={goBack}>
			<QuickAddForm defaultPlan={defaultPlan} />
		</Sheet>
	);
}
