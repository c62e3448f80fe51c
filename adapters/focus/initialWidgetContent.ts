// The native build bundles this file with a resolver that follows relative imports only.
import { WIDGET_URL } from '../../config/focus';
import { widget } from '../../locales/en/widget';
import { DAY_PALETTE } from '../../styles/palettes';
import type { WidgetContent } from '../../types/widget';

/** What the widget shows before the app's first launch. */
export const INITIAL_WIDGET_CONTENT: WidgetContent = {
	kind: 'message',
	url: WIDGET_URL,
	dateLabel: widget.appName,
	...widget.newDay,
	backgroundColor: DAY_PALETTE.surface,
	textColor: DAY_PALETTE.text,
	mutedColor: DAY_PALETTE.textMuted,
	accentColor: DAY_PALETTE.actionPrimary,
};
