import { APP_CSV_COLUMNS, type AppCsvColumn } from '@/types/import';

import { normalizeColumnName } from '../csv/foldCell';

/** The names that people and other programs give to each column, as `normalizeColumnName` returns them. */
const SYNONYMS: Partial<Record<AppCsvColumn, string>> = {
	title:
		'task tasks taskname tasktitle name todo todos item subject what action activity summary ' +
		'任务 任務 任务名称 任務名稱 标题 標題 名称 名稱 事项 事項 待办 待辦 待办事项 待辦事項 主题',
	notes:
		'note description details detail comment comments remark remarks memo body content ' +
		'备注 備註 描述 说明 說明 详情 詳情 笔记 内容 內容',
	status: 'state done completed complete progress 状态 狀態 完成 已完成 是否完成 完成情况 进度',
	priority: 'prio importance urgency 优先级 優先級 优先度 重要性 重要程度',
	due: 'duedate dueon dueby deadline enddate 截止 截止日期 截止时间 截止時間 到期 到期日 期限 结束日期',
	planned: 'date when plan planneddate scheduled start startdate dodate 日期 计划 计划日期 計劃日期 开始日期 开始时间',
	snooze_until: 'snooze deferuntil deferdate 暂缓 暂缓到',
	estimate_min: 'estimate estimatedtime timeestimate duration minutes mins 预计用时 预计时间 用时 时长 時長 分钟',
	tags: 'tag label labels project list listname category categories context area 标签 標籤 项目 項目 分类 分類 类别 清单',
	people: 'person who owner assignee assignedto responsible 负责人 負責人 人员 相关人',
	recurrence: 'repeat repeats recurring rrule 重复 重複',
	subtasks: 'subtask steps checklist 子任务 子任務 步骤 步驟',
	created_at: 'created createdon createdtime creationdate datecreated 创建时间 创建日期 建立時間',
	completed_at: 'completedon completedtime completeddate completiondate datecompleted 完成时间 完成日期 完成時間',
};

const COLUMNS_BY_NAME = new Map(
	APP_CSV_COLUMNS.flatMap(column => {
		const names = [normalizeColumnName(column), ...(SYNONYMS[column]?.split(' ') ?? [])];
		return names.map(name => [name, column] as const);
	}),
);

/** Returns the column that `name` usually means. A remark in brackets and final punctuation are ignored. */
export function findColumnByName(name: string): AppCsvColumn | null {
	return COLUMNS_BY_NAME.get(normalizeColumnName(name).replace(/\([^()]{0,20}\)$|[?:*]$/, '')) ?? null;
}
