import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';

export async function copyLink(context: AppContext, url: string): Promise<void> {
	try {
		await context.adapters.clipboard.writeText(url);
		showToast(context, { tone: 'info', message: i18n.t('capture.links.copied', { url }) });
	} catch {
		showToast(context, { tone: 'error', message: i18n.t('capture.links.copyFailed') });
	}
}
