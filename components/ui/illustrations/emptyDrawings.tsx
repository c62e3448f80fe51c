import { Badge, CardBackShape, CardOutline, CardShape, Dot, Group, Shape, Stroke } from './shapes';

const FAN_LEFT = { x: -52, y: 4, angle: -17 };
const FAN_MIDDLE = { y: -16 };
const FAN_RIGHT = { x: 52, y: 4, angle: 17 };
const CHECK_PATH = 'M-15 1l11 11l20 -24';
const AGENDA_CELLS = [-24, 54].flatMap(y => [-90, -30, 30, 90].map(x => ({ x, y })));

/** The drawings for a list or a screen that has nothing to show. */
export const EMPTY_DRAWINGS = {
	hand: (
		<>
			<CardShape {...FAN_LEFT} accent="actionSplit" />
			<CardShape {...FAN_MIDDLE} accent="actionPrimary" />
			<CardShape {...FAN_RIGHT} accent="actionFocus" />
		</>
	),
	handDone: (
		<>
			<CardShape {...FAN_LEFT} accent="actionComplete" />
			<CardShape {...FAN_RIGHT} accent="actionComplete" />
			<CardShape y={-10} fill="actionComplete">
				<Stroke d="M-27 2l19 20l36 -44" color="onAccent" width={13} />
			</CardShape>
		</>
	),
	handEmpty: (
		<>
			<CardOutline {...FAN_LEFT} color="actionSplit" />
			<CardOutline {...FAN_RIGHT} color="actionFocus" />
			<CardOutline y={-10} color="actionPrimary" />
		</>
	),
	undealt: (
		<>
			<CardShape x={-38} y={20} fill="cardLayerBottom" />
			<CardShape x={-44} y={14} fill="cardLayerMiddle" />
			<CardBackShape x={-50} y={8} />
			<CardShape x={54} y={-8} angle={14} accent="actionPrimary" />
		</>
	),
	closed: (
		<>
			<CardBackShape x={-8} y={40} angle={84} />
			<CardBackShape y={30} angle={90} />
			<Shape d="M78 -98a42 42 0 1 0 44 56a36 36 0 0 1 -44 -56z" color="actionPrimary" />
			<Dot x={-84} y={-66} radius={4} color="textMuted" />
			<Dot x={-34} y={-88} radius={3} color="textMuted" />
			<Dot x={6} y={-58} radius={3} color="textMuted" />
		</>
	),
	nextHand: (
		<>
			<Shape d="M-58 4a58 58 0 0 1 116 0z" color="actionPrimary" />
			<Stroke
				d="M0 -70v-20M-44 -56l-12 -15M44 -56l12 -15M-70 -20l-19 -7M70 -20l19 -7"
				color="actionPrimary"
				width={7}
			/>
			<CardBackShape x={-66} y={54} angle={-7} scale={0.52} />
			<CardOutline y={52} scale={0.52} />
			<CardBackShape x={66} y={54} angle={7} scale={0.52} />
		</>
	),
	deck: (
		<>
			<CardOutline x={10} y={10} color="cardTextMuted" />
			<CardShape x={-6} y={-6}>
				<Dot radius={33} color="actionPrimary" />
				<Stroke d="M0 -15v30M-15 0h30" color="onAccent" />
			</CardShape>
		</>
	),
	search: (
		<>
			<CardShape x={-34} y={-4} angle={-9} accent="priorityNone">
				<Stroke d="M-38 -28h58M-38 -8h36" color="priorityNone" width={8} />
			</CardShape>
			<Stroke d="M72 42l40 42" color="actionPrimary" width={16} />
			<Dot x={42} y={10} radius={54} color="background" />
			<Dot x={42} y={10} radius={50} color="actionPrimary" />
			<Dot x={42} y={10} radius={39} color="background" />
			<CardOutline x={42} y={10} scale={0.32} />
		</>
	),
	filter: (
		<>
			<CardShape x={-46} y={-48} angle={-18} scale={0.55} accent="actionSplit" />
			<CardShape y={-56} scale={0.55} accent="actionPrimary" />
			<CardShape x={46} y={-48} angle={18} scale={0.55} accent="actionFocus" />
			<Shape d="M-98 -30h196l-76 74v36l-44 18v-54z" color="actionSnooze" />
		</>
	),
	snoozed: (
		<>
			<Shape d="M-116 62q0 -26 26 -26h30v54h-30q-26 0 -26 -28z" color="surface" />
			<CardShape x={-14} y={24} angle={-82} accent="actionSnooze" />
			<Stroke d="M58 -60h18l-18 22h18" color="actionSnooze" width={6} />
			<Stroke d="M92 -94h28l-28 34h28" color="actionSnooze" width={8} />
		</>
	),
	deleted: (
		<>
			<Shape d="M14 -98q48 42 40 88l-96 6q-10 -36 16 -62q4 16 14 20q20 -20 26 -52z" color="actionDelete" />
			<Shape d="M8 -50q24 24 18 48h-42q0 -28 24 -48z" color="actionPrimary" />
			<Group y={6} angle={-7}>
				<Shape d="M-56 -8l18 -14l16 16l20 -14l20 16l18 -12l20 12v80h-112z" color="card" />
			</Group>
			<Shape d="M-122 98q30 -26 62 -30q56 -34 116 -4q36 8 66 34z" color="surface" />
			<Dot x={-70} y={-46} radius={4} color="actionPrimary" />
			<Dot x={78} y={-62} radius={5} color="actionDelete" />
		</>
	),
	waiting: (
		<>
			<CardOutline x={-62} y={4} angle={-8} scale={0.8} />
			<CardShape x={46} y={-6} angle={8} accent="actionSnooze">
				<Dot y={-26} radius={15} color="cardTextMuted" />
				<Stroke d="M-20 12q20 -20 40 0z" color="cardTextMuted" width={14} />
			</CardShape>
			<Badge x={-24} y={56} color="actionSnooze">
				<Stroke d="M0 -17v18l12 8" color="onAccent" width={7} />
			</Badge>
		</>
	),
	labels: (
		<>
			<CardShape y={-4} angle={-4} accent="priorityNone" />
			<Group x={-62} y={-18} angle={-12}>
				<Shape d="M-44 -6q0 -20 20 -20h68v32q0 20 -20 20h-68z" color="actionSnooze" />
				<Stroke d="M-4 -14l-5 28M10 -14l-5 28M-14 -6h29M-16 6h29" color="onAccent" width={5} />
			</Group>
			<Group x={64} y={34} angle={10}>
				<Shape d="M-44 -6q0 -20 20 -20h68v32q0 20 -20 20h-68z" color="actionSplit" />
				<Dot y={-8} radius={8} color="onAccent" />
				<Stroke d="M-11 13q11 -12 22 0z" color="onAccent" width={7} />
			</Group>
		</>
	),
	agenda: (
		<>
			<Shape d="M-116 -68v-6q0 -22 22 -22h188q22 0 22 22v6z" color="actionSchedule" />
			{AGENDA_CELLS.map(cell => (
				<CardOutline key={`${cell.x},${cell.y}`} {...cell} scale={0.42} color="cardTextMuted" />
			))}
			<CardShape x={-30} y={-22} angle={-8} scale={0.5} accent="actionSchedule" />
		</>
	),
	history: (
		<>
			<CardShape x={-92} y={56} scale={0.4} accent="actionComplete" />
			<CardOutline x={-26} y={37} scale={0.62} />
			<CardOutline x={66} y={14} scale={0.9} color="actionComplete">
				<Stroke d={CHECK_PATH} color="actionComplete" />
			</CardOutline>
			<Stroke d="M-122 97h246" color="surface" width={6} />
		</>
	),
	focus: (
		<>
			<Dot radius={100} color="surface" />
			<Dot radius={86} color="background" />
			<Stroke d="M0 -93a93 93 0 0 1 93 93" color="actionFocus" width={14} />
			<CardShape scale={0.7} accent="actionFocus" />
		</>
	),
	triage: (
		<>
			<Stroke d="M-122 -90h114v84h-114z" color="actionPrimary" width={4} />
			<Stroke d="M8 -90h114v84h-114z" color="actionSchedule" width={4} />
			<Stroke d="M-122 8h114v84h-114z" color="actionSnooze" width={4} />
			<Stroke d="M8 8h114v84h-114z" color="actionDelete" width={4} />
			<CardShape angle={-6} scale={0.75}>
				<Dot radius={33} color="actionComplete" />
				<Stroke d={CHECK_PATH} color="onAccent" />
			</CardShape>
		</>
	),
	snapshots: (
		<>
			<CardOutline x={-66} y={-2} scale={0.7} color="cardTextMuted" />
			<CardShape x={-26} y={-2} scale={0.85} fill="cardLayerMiddle" />
			<CardShape x={24} y={-2} accent="actionComplete" />
			<Badge x={84} y={-56} color="actionComplete">
				<Stroke d="M-15 -6a16 16 0 1 1 2 15M-17 -17v12h12" color="onAccent" width={6} />
			</Badge>
		</>
	),
	imported: (
		<>
			<CardShape x={-44} y={0} angle={-12} scale={0.8} accent="actionSplit" />
			<CardShape x={44} y={0} angle={12} scale={0.8} accent="actionFocus" />
			<CardShape y={-24} scale={0.9}>
				<Stroke d="M0 -40v56M-22 -4l22 22l22 -22" color="actionComplete" width={12} />
			</CardShape>
			<Shape d="M-112 26h62l14 22h72l14 -22h62v48q0 24 -24 24h-176q-24 0 -24 -24z" color="actionComplete" />
		</>
	),
	duplicates: (
		<>
			<CardShape x={-66} angle={-5} scale={0.9} accent="actionPrimary" />
			<CardShape x={66} angle={5} scale={0.9} accent="actionPrimary" />
			<Badge color="actionPrimary">
				<Stroke d="M-14 -8h28M-14 8h28" color="onAccent" width={7} />
			</Badge>
		</>
	),
	checklist: (
		<CardShape angle={5} scale={1.1}>
			{[-40, 0, 40].map(y => (
				<Group key={y} y={y}>
					<Dot x={-30} radius={11} color="cardTextMuted" />
					<Dot x={-30} radius={7} color="card" />
					<Stroke d="M-6 0h6M14 0h6M34 0h4" color="priorityNone" width={6} />
				</Group>
			))}
		</CardShape>
	),
};
