import { actions } from './actions';
import { backup } from './backup';
import { calendar } from './calendar';
import { capture } from './capture';
import { common } from './common';
import { deck } from './deck';
import { editor } from './editor';
import { errors } from './errors';
import { focus } from './focus';
import { importing } from './importing';
import { location } from './location';
import { nextHand } from './nextHand';
import { permissions } from './permissions';
import { recurrence } from './recurrence';
import { reminders } from './reminders';
import { review } from './review';
import { shell } from './shell';
import { split } from './split';
import { today } from './today';
import { triage } from './triage';
import { widget } from './widget';

export const messages = {
	actions,
	backup,
	calendar,
	capture,
	common,
	deck,
	editor,
	errors,
	focus,
	importing,
	nextHand,
	permissions,
	location,
	recurrence,
	reminders,
	review,
	shell,
	split,
	today,
	triage,
	widget,
};
