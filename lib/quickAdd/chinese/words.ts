import { createWordTable, joinWords } from '../createMatcher';
import type { DayPeriod } from '../phrase';

export const DAY_PERIODS = createWordTable<DayPeriod>({
	凌晨: 'earlyMorning',
	清晨: 'morning',
	早晨: 'morning',
	早上: 'morning',
	一早: 'morning',
	一大早: 'morning',
	早: 'morning',
	晨: 'morning',
	早间: 'morning',
	上昼: 'morning',
	朝: 'morning',
	朝早: 'morning',
	上午: 'morning',
	中午: 'noon',
	晌午: 'noon',
	头晌: 'morning',
	后晌: 'afternoon',
	正午: 'noon',
	下午: 'afternoon',
	下昼: 'afternoon',
	晏昼: 'afternoon',
	午后: 'afternoon',
	傍晚: 'evening',
	黄昏: 'evening',
	晚上: 'night',
	晚间: 'night',
	晚: 'night',
	夜晚: 'night',
	午夜: 'night',
	夜里: 'night',
	夜间: 'night',
	深夜: 'night',
	半夜: 'night',
	夜: 'night',
});

export const YEAR_OFFSETS = createWordTable({ 今年: 0, 明年: 1, 后年: 2 });

function joinCharactersAndWords(characters: string, words: string): string {
	return `(?:${joinWords(words)}|[${characters}])`;
}

/** Prepositions, adverbs and verbs after which the main verb is still to come: 叫儿子七点起床. */
export const CHINESE_COVERB = joinCharactersAndWords(
	'我你将去到回来在给和跟与同向找陪带帮把让叫请约要得再就先别上下',
	'提醒 记得 必须 需要 一起 全家 准时 通知 告诉 预约 安排 打算',
);

/** The verbs that commonly start a task. */
export const CHINESE_TASK_VERB = joinCharactersAndWords(
	'借开交发送取拿寄接还买订做写读看听学背练考改查问打吃喝煮包熬烧洗收换修装搬办签付缴充续退存转领记' +
		'见聊谈讲睡跑走逛爬游赏拜祭贴放挂扫擦倒浇喂遛剪拍传关停抢报填补测量验试赶飞坐登烤泡晒理催盘对划赛守扔搞弄刷画算猜蒸炖',
	`提交 完成 参加 准备 整理 检查 确认 联系 处理 出发 出门 出差 集合 面试 体检 复习 复查 复诊 复盘 汇报 讨论 评审 更新 备份
	健身 锻炼 运动 冥想 休息 聚餐 聚会 团建 值班 加班 结算 申请 支付 购买 组织 清理 总结 阅读 散步 拉伸 视频 直播 培训 入职
	启动 部署 归还 核对 统计 制定 举办 排队 进行 修改 打印 了解 研究 取消 下载 卸载 设计 规划 计划 分析 记录 问清楚 查看 大扫除 起床
	商量 沟通 交流 对接 合作 碰头 碰面 通话 汇合 会合 同步 反馈 跟进 协调 咨询 请教 商讨 探讨 回复 审核 审批 签约 旅游 约会 唱歌 喝茶 玩 逛街`,
);

/**
 * A time phrase precedes its verb, so an ambiguous phrase is a time before one of these words (三点开会) and part of a
 * noun phrase before another word (三点建议).
 */
export const CHINESE_VERB = `(?:${CHINESE_COVERB}|${CHINESE_TASK_VERB}|截止|[之以]前)`;

/** Measure words. A numeral before one is a quantity. */
export const CLASSIFIER = '[个位份次遍趟张本件条只杯瓶袋盒斤块元人楼层号]';

/** 号 before one of these nouns numbers a thing: 3号线, 5号电池. */
export const NUMBERED_NOUN = joinWords(
	`线 楼 门 口 店 馆 厅 院 床 房 桌 位 机 车 柜 窗 站 厂 仓 库 字 码 针 钉 球 鞋 色 电池 电梯 会议室 航站楼 教室 诊室
	选手 文件 公路 出口 入口 病房 螺丝 宿舍 地铁 风球 台风 游 元素`,
);
