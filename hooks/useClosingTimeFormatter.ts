import { useTranslation } from 'react-i18next';

import { MAX_CLOSING_TIME } from '@/config/limits';
import type { LocalTime } from '@/types/dates';

import { useFormatter } from './useFormatter';

export function useClosingTimeFormatter(): (closingTime: LocalTime) => string {
	const { t } = useTranslation();
	const { formatTime } = useFormatter();
	return closingTime => (closingTime === MAX_CLOSING_TIME ? t('shell.settings.neverCloses') : formatTime(closingTime));
}
