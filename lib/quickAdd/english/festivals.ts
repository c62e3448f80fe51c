import { FESTIVALS } from '../common/festivals';
import { createWordTable, joinWords } from '../createMatcher';
import { extendSchedule, selectLunarDay } from '../dateValues';
import { ORDINAL, parseEnglishNumber } from './numbers';
import { createWordMatcher } from './words';

/** A name whose date depends on the country, such as Independence Day, is not read. */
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
	'new year': FESTIVALS.newYear,
	'may day': FESTIVALS.labour,
	'new year day': FESTIVALS.newYear,
	'new year eve': FESTIVALS.newYearsEve,
	valentine: FESTIVALS.valentine,
	'mother day': FESTIVALS.mother,
	'father day': FESTIVALS.father,
	easter: FESTIVALS.easter,
	'easter sunday': FESTIVALS.easter,
	'easter monday': FESTIVALS.easterMonday,
	'good friday': FESTIVALS.goodFriday,
	qingming: FESTIVALS.qingming,
	'winter solstice': FESTIVALS.winterSolstice,
	'saint patrick day': FESTIVALS.saintPatrick,
	'st patrick day': FESTIVALS.saintPatrick,
	'april fool day': FESTIVALS.aprilFools,
	'australia day': FESTIVALS.australia,
	'anzac day': FESTIVALS.anzac,
	'canada day': FESTIVALS.canada,
	'mlk day': FESTIVALS.martinLutherKing,
	'martin luther king day': FESTIVALS.martinLutherKing,
	'president day': FESTIVALS.presidents,
	juneteenth: FESTIVALS.juneteenth,
	'burns night': FESTIVALS.burns,
	'pancake day': FESTIVALS.pancake,
	'bonfire night': FESTIVALS.bonfire,
	'veteran day': FESTIVALS.veterans,
	'women day': FESTIVALS.women,
	'memorial day': FESTIVALS.memorial,
	'labor day': FESTIVALS.usLabor,
	'black friday': FESTIVALS.blackFriday,
	'boxing day': FESTIVALS.boxing,
	xmas: FESTIVALS.christmas,
	nye: FESTIVALS.newYearsEve,
	halloween: FESTIVALS.halloween,
	thanksgiving: FESTIVALS.thanksgiving,
	christmas: FESTIVALS.christmas,
	'christmas eve': FESTIVALS.christmasEve,
});

/** The table omits possessives, which may follow any word of a name. */
const POSSESSIVE = "(?:'s|s'?)?";
const FESTIVAL_NAME = FESTIVAL_NAMES.pattern.replaceAll('[ -]+', `${POSSESSIVE}[ -]+`);

/** Before one of these nouns a festival is the topic of the task. */
const FESTIVAL_NOUN = joinWords(
	'cards? gifts? party tree lights plans presents shopping deals? sales? eggs? decorations costumes?',
);

/** A festival directly after the first word is the object of that verb: "research the Lantern Festival". */
const NOT_AN_OBJECT = String.raw`(?<!^(?!on |by |before |every |the )\w+ (?:the )?)`;

export const ENGLISH_FESTIVAL_MATCHERS = [
	createWordMatcher(
		`${NOT_AN_OBJECT}(?:the )?(?<name>${FESTIVAL_NAME})${POSSESSIVE}(?: festival)?(?: day)?(?=(?<noun> ${FESTIVAL_NOUN}\\b)?)`,
		({ name = '', noun }, { today }, text) => {
			if (noun) return { kind: 'literal' };
			const selectFestival =
				FESTIVAL_NAMES.getValue(name) ?? FESTIVAL_NAMES.getValue(name.replace(/(?:'s|s'?)(?= (?:day|eve)$)/i, ''));
			// "Christmas" alone is a season as often as a day.
			const position = /(?: day|sunday|monday|good friday|eve|festival)$/i.test(text) ? 'clauseEnd' : 'none';
			return extendSchedule(selectFestival?.(today) ?? null, { position });
		},
	),
	createWordMatcher(
		`(?:the )?(?<day>${ORDINAL})(?: day)? of the (?<month>${ORDINAL}) lunar month`,
		({ day, month }, { today }) => selectLunarDay(today, parseEnglishNumber(month), parseEnglishNumber(day)),
	),
	createWordMatcher(String.raw`lunar (?<month>\d{1,2})[/-](?<day>\d{1,2})`, ({ day, month }, { today }) =>
		selectLunarDay(today, Number(month), Number(day)),
	),
];
