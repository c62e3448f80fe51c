import { HAN, joinPatterns, joinWords, PHRASE_MASK, UNREAD_MASK } from '../createMatcher';
import type { UnreadWordRules } from '../phrase';
import { CHINESE_VERB, CLASSIFIER, NUMBERED_NOUN } from './words';

const NUMBER = String.raw`(?:[\d一二两三四五六七八九十廿半几]+)`;
const UNIT = `个?(?:分钟?|刻|小时|钟头?|点|号(?!${NUMBERED_NOUN})|年(?!级)|[天日周月]|星期|礼拜|工作日)`;

/** Wording that may name a day or a repeat, whether or not the grammar reads it. */
const DAY_WORD = joinPatterns(
	'(?:周|星期|礼拜)[一二三四五六日天末1-7]|[今明后昨前听次隔当那][天日早晚朝儿]|[上下这本]个?(?:[周月]|星期|礼拜)(?![报会饼])',
	`[月年][底初末中尾头]|(?:工作|休息|[平假单双])日|平[时常]|[农阴旧]历|[正腊冬]月|[初廿][一二三四五六七八九十](?![一次个])|第二天|除夕|[每逢]个?[天日周月年]?|隔[周月年]`,
	`${NUMBER}(?:月|日|号(?!${NUMBERED_NOUN}))`,
);
const TIME_WORD = joinPatterns(
	`${NUMBER}${UNIT}`,
	'[上下中]午(?!茶)|[早晚]上|凌晨|傍晚|半夜',
	`[早晚](?!一[点些下起])${NUMBER}`,
);
const FRAGMENT = `${UNREAD_MASK}+`;
/** 的 makes a fragment describe a noun: 明天抢1月28日的火车票. */
const UNATTACHED_FRAGMENT = `${FRAGMENT}(?![${HAN}${UNREAD_MASK}\\d]{0,6}的)`;

const LINK = '[ ,]*(?:或者?是?|还是|[到至和、~–—/-]|而?是|不对|不是|不,|哦不|改成|要不)[ ,是]*';
const CLAUSE_START = `(?<=^|[ ,;。(${PHRASE_MASK}])`;

/** Ordinary words that start with a character of AFTER_CHARACTER. */
const ORDINARY_WORD = joinPatterns(
	'一[起定直齐同块对下家般样共律并]|二[手维姨叔舅姑哥姐婚]|[三四五六七八九十][姨叔舅姑哥姐金亚川]',
	`${NUMBER}(?:${CLASSIFIER}|年级|公里|[a-z班组期季轮场家人岁折床级面百千万])`,
	joinWords('前往 前台 前端 前任 后台 后端 后勤 后厨 后院 后门 后续 初中 初稿 初试 初审 底稿 半马 之类'),
);
/** A character that continues a date or time when it follows one. */
const AFTER_CHARACTER = String.raw`[\d一二两三四五六七八九十廿半几或至之前后初末底旬刻钟份各]|以[前后内外来]`;
/** A character that begins a date or time when it precedes one. */
const BEFORE_CHARACTER = String.raw`[\d一二两三四五六七八九十廿半几或逢每隔除咗至于从自第上下这那本个前后早晚朝初末底旬距离近为过的日周月]`;

export const CHINESE_UNREAD_WORD_RULES: UnreadWordRules = {
	dayWord: DAY_WORD,
	timeWord: TIME_WORD,
	beforePhrase: joinPatterns(
		`${FRAGMENT}(?:${LINK}|[ ,]*|的)`,
		`${BEFORE_CHARACTER}(?<!一下|[生值念]日|满月|[线网楼路马山台][上下]|[饭课班睡][前后]|然后|[a-z]\\d+)`,
		`(?:不早|除了|[单双]周的?|[前后旬]的|[^正现实存所好自]在|${NUMBER}[到~-]|倒数|[直持续]到|最[晚迟早快]|[每隔逢]个?) ?`,
		// One character before the first phrase is a subject or an adverb, or else a part of the phrase.
		`^(?![我你他她咱请要得就再先还也都并且但那想需须爸妈哥姐弟妹娃])[${HAN}]`,
	),
	afterPhrase: joinPatterns(
		`${LINK}${UNATTACHED_FRAGMENT}`,
		`[ ,]*${UNATTACHED_FRAGMENT}`,
		`(?!${CHINESE_VERB})[${HAN}](?:${UNATTACHED_FRAGMENT}|(?:[${HAN}]${FRAGMENT}|(?!一)${NUMBER}|[早晚晌]儿?)${CHINESE_VERB})`,
		`(?!${ORDINARY_WORD})(?:${AFTER_CHARACTER})`,
		`(?!一[起定直])${NUMBER}${CHINESE_VERB}(?<![包下])`,
		`[日天早晚朝夜午](?=[ ,黑些点间啲${PHRASE_MASK}]|$)`,
		'往[前后]|不到|[上下]半天|还有|下班[之以]?前|过后|左右|为止|除外|[上中下]旬|第[一二三四五1-5][个周天]',
		` (?:[之以][前后内]|${NUMBER}次)`,
		// A word between two phrases belongs to one of them, unless it is the whole title.
		`[${HAN}]{1,2}(?<!${CHINESE_VERB}|我们?)${PHRASE_MASK}+[${HAN}]`,
	),
	anywhere: joinPatterns(
		`${CLAUSE_START}${UNATTACHED_FRAGMENT}(?=$|[ ,;。)${PHRASE_MASK}]|${CHINESE_VERB})(?<=[${HAN}].*|^.*(?=.*[${HAN}]))(?<!${PHRASE_MASK}.*[说问].*)`,
		`每隔?${NUMBER}?${UNIT}|提[前早]${NUMBER}${UNIT}|[前后]${NUMBER}个?(?:[天周月]|分钟|小时)|[天周月]${NUMBER}次|除外|节假日`,
	),
	withRule: `除[了咗去]|不[含包]|直到|为止|假期|[寒暑]假|学期|期间|[到至] ?${PHRASE_MASK}|${PHRASE_MASK}(?:不|休息|开始)|${FRAGMENT}(?=$|[ ,;。)]|开始|起|结束|休息|不)(?<=[${HAN}].*)|${NUMBER}次(?<!一次)`,
	withoutDay: joinPatterns('.节(?![目课约奏省日])', `[今明后昨听天日周年][^ ,]{0,2}${PHRASE_MASK}`),
};
