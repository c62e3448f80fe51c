import { MAX_CLOSING_TIME } from '@/config/limits';
import type { LocalTime } from '@/types/dates';

import { useFormatter } from './useFormatter';
import { useTranslator } from './useTranslator';

export function useClosingTimeFormatter(): (closingTime: LocalTime) => string {
	const t = useTranslator();
	const { formatTime } = useFormatter();
	return closingTime => (closingTime === MAX_CLOSING_TIME ? t('shell.settings.neverCloses') : formatTime(closingTime));
}
