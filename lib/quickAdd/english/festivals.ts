import { FESTIVALS } from '../common/festivals';
import { createWordMatcher, createWordTable } from '../createMatcher';
import { extendSchedule, selectLunarDay, selectNextDate } from '../dateValues';
import { ORDINAL, parseEnglishNumber } from './numbers';

const FESTIVAL_NAMES = createWordTable({
	'lunar new year': FESTIVALS.lunarNewYear,
	'chinese new year': FESTIVALS.lunarNewYear,
	'spring festival': FESTIVALS.lunarNewYear,
	'lunar new year eve': FESTIVALS.lunarNewYearsEve,
	'chinese new year eve': FESTIVALS.lunarNewYearsEve,
	'spring festival eve': FESTIVALS.lunarNewYearsEve,
	'lantern festival': FESTIVALS.lantern,
	'dragon boat festival': FESTIVALS.dragonBoat,
	duanwu: FESTIVALS.dragonBoat,
	qixi: FESTIVALS.qixi,
	'ghost festival': FESTIVALS.ghost,
	'hungry ghost festival': FESTIVALS.ghost,
	'mid autumn': FESTIVALS.midAutumn,
	'moon festival': FESTIVALS.midAutumn,
	'double ninth': FESTIVALS.doubleNinth,
	chongyang: FESTIVALS.doubleNinth,
	laba: FESTIVALS.laba,
	'new year day': FESTIVALS.newYear,
	'new year eve': FESTIVALS.newYearsEve,
	valentine: FESTIVALS.valentine,
	'mother day': FESTIVALS.mother,
	'father day': FESTIVALS.father,
	halloween: FESTIVALS.halloween,
	thanksgiving: FESTIVALS.thanksgiving,
	christmas: FESTIVALS.christmas,
	'christmas eve': FESTIVALS.christmasEve,
});

/** The table omits possessives, which may follow any word of a name. */
const POSSESSIVE = "(?:'?s)?";
const FESTIVAL_NAME = FESTIVAL_NAMES.pattern.replaceAll('[ -]+', `${POSSESSIVE}[ -]+`);

/** A festival directly after the first word is the object of that verb: "research the Lantern Festival". */
const NOT_AN_OBJECT = String.raw`(?<!^(?!on |by |before |every |the )\w+ (?:the )?)`;

export const ENGLISH_FESTIVAL_MATCHERS = [
	createWordMatcher(
		`${NOT_AN_OBJECT}(?:the )?(?<name>${FESTIVAL_NAME})${POSSESSIVE}(?: festival)?(?: day)?(?! (?:cards?|gifts?|party|tree|lights|plans|presents|shopping|decorations|costumes?)\\b)`,
		({ name = '' }, { now }, text) => {
			const selector =
				FESTIVAL_NAMES.getValue(name) ?? FESTIVAL_NAMES.getValue(name.replace(/'?s(?= (?:day|eve)$)/i, ''));
			// "Christmas" alone is a season as often as a day.
			const position = /(?:day|eve|festival)$/i.test(text) ? 'clauseEnd' : 'none';
			return selector ? extendSchedule(selectNextDate(selector, now.planningDate), { position }) : null;
		},
	),
	createWordMatcher(
		`(?:the )?(?<day>${ORDINAL})(?: day)? of the (?<month>${ORDINAL}) lunar month`,
		({ day, month }, { now }) => selectLunarDay(now.planningDate, parseEnglishNumber(month), parseEnglishNumber(day)),
	),
	createWordMatcher(String.raw`lunar (?<month>\d{1,2})[/-](?<day>\d{1,2})`, ({ day, month }, { now }) =>
		selectLunarDay(now.planningDate, Number(month), Number(day)),
	),
];
