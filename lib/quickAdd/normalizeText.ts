import { LITERAL_MASK } from './createMatcher';

const FULL_WIDTH_OFFSET = 0xfee0;

/** Each Traditional character that the Chinese grammar uses, followed by its Simplified form. */
const TRADITIONAL_PAIRS = `並并 併并 來来 係系 倉仓 個个 們们 備备 傢家 傳传 傾倾 儘尽 兒儿 內内 兩两 別别 劃划 動动 務务 勞劳 匯汇 區区
	協协 厤历 參参 問问 啓启 啟启 喫吃 單单 噹当 嚮向 國国 圍围 圖图 團团 堅坚 報报 場场 塊块 婦妇 媽妈 學学 實实
	審审 寫写 將将 對对 層层 屬属 嵗岁 師师 帶带 幫帮 幷并 幾几 庫库 廚厨 廠厂 廣广 廳厅 張张 強强 彆别 彔录 彙汇
	後后 徑径 從从 復复 慶庆 應应 捨舍 掃扫 掛挂 換换 搶抢 摺折 擡抬 敎教 數数 於于 時时 晝昼 曆历 曏向 曬晒 會会
	枱台 査查 條条 棟栋 樓楼 樣样 樹树 機机 檔档 檢检 檯台 櫃柜 歡欢 歲岁 歷历 歸归 氣气 淩凌 測测 準准 溝沟 溫温
	滙汇 漲涨 澆浇 為为 煉炼 煩烦 燈灯 燉炖 燒烧 爭争 爲为 牀床 現现 畫画 畵画 當当 發发 盃杯 盡尽 監监 盤盘 確确
	碼码 禮礼 種种 箇个 節节 簡简 簽签 籠笼 籤签 糉粽 糭粽 糰团 約约 紅红 納纳 級级 紹绍 終终 組组 結结 給给 統统
	絲丝 經经 綫线 網网 線线 練练 縮缩 總总 織织 繫系 繳缴 續续 習习 翫玩 聖圣 聯联 聰聪 聲声 職职 聽听 脩修 臘腊
	臺台 與与 舉举 舊旧 舘馆 萬万 著着 蔘参 處处 號号 衕同 衹只 裏里 補补 裝装 裡里 製制 複复 覈核 見见 規规 視视
	親亲 覺觉 訂订 計计 討讨 訓训 記记 訪访 設设 訴诉 診诊 註注 証证 評评 詢询 試试 話话 該该 誌志 認认 誒诶 誕诞
	語语 說说 説说 課课 調调 談谈 請请 論论 諮咨 講讲 謝谢 證证 議议 讀读 讓让 貨货 買买 費费 貼贴 賀贺 賞赏 賣卖
	購购 賽赛 趕赶 車车 軍军 載载 輩辈 轉转 辦办 農农 迴回 逕径 這这 連连 週周 進进 遊游 運运 過过 遲迟 選选 還还
	邊边 醫医 釘钉 針针 鈡钟 銷销 錄录 錯错 録录 錶表 鍊炼 鍛锻 鍼针 鍾钟 鐘钟 鐵铁 長长 門门 開开 閏闰 間间 閤合
	閱阅 閲阅 闆板 關关 陰阴 陽阳 隊队 隻只 雙双 離离 難难 電电 鞦秋 韆千 須须 預预 頓顿 領领 頭头 頻频 題题 額额
	風风 颱台 飛飞 飯饭 飾饰 餅饼 館馆 餵喂 饋馈 馬马 驗验 體体 髮发 鬚须 鬧闹 麪面 麫面 麵面 黃黄 點点 鼕冬 齣出
	龍龙`;

const SIMPLIFIED_BY_TRADITIONAL = new Map(TRADITIONAL_PAIRS.split(/\s+/).map(pair => [pair.charAt(0), pair.charAt(1)]));

/**
 * Converts full-width ASCII, typographic apostrophes, every kind of space and Traditional characters. Each character
 * keeps its index, so a span of the result is also a span of `text`.
 */
export function normalizeText(text: string): string {
	return text
		.replace(/[\uFF01-\uFF5E]/g, character => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
		.replace(/[\u4E00-\u9FFF]/g, character => SIMPLIFIED_BY_TRADITIONAL.get(character) ?? character)
		.replace(/[‘’]/g, "'")
		.replace(/\s/g, ' ')
		.replace(/[\uE000-\uE00F]/g, LITERAL_MASK);
}
