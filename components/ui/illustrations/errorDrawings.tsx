import { Badge, CardBackShape, CardOutline, CardShape, Dot, Group, Shape, Stroke } from './shapes';

const TORN_LEFT_PATH = 'M4 -78l-14 30l16 28l-16 32l16 30l-10 36h-45q-7 0 -7 -7v-142q0 -7 7 -7z';
const TORN_RIGHT_PATH = 'M4 -78l-14 30l16 28l-16 32l16 30l-10 36h53q7 0 7 -7v-142q0 -7 -7 -7z';

/** The drawings for something that is missing, refused or broken. */
export const ERROR_DRAWINGS = {
	missingCard: (
		<>
			<CardShape x={-62} y={8} angle={-17} scale={0.9} accent="priorityNone" />
			<CardShape x={62} y={8} angle={17} scale={0.9} accent="priorityNone" />
			<CardOutline y={-10}>
				<Stroke d="M-18 -18a18 18 0 1 1 26 16q-8 5 -8 14M0 34v0.1" color="textMuted" width={10} />
			</CardOutline>
		</>
	),
	notFound: (
		<>
			<CardShape x={-84} y={36} angle={-12} scale={0.65} accent="priorityNone" />
			<Stroke d="M-34 44c70 0 0 -78 66 -78" color="cardTextMuted" width={6} />
			<CardOutline x={84} y={-30} angle={12} scale={0.65}>
				<Stroke d="M-22 -22l44 44M22 -22l-44 44" color="textMuted" width={12} />
			</CardOutline>
		</>
	),
	denied: (
		<>
			<CardBackShape x={-18} y={-6} angle={-7} />
			<Stroke d="M32 30v-18a22 22 0 0 1 44 0v18" color="actionPrimary" width={10} />
			<Shape d="M22 24h64q8 0 8 8v50q0 8 -8 8h-64q-8 0 -8 -8v-50q0 -8 8 -8z" color="actionPrimary" />
			<Stroke d="M54 48v18" color="onAccent" width={10} />
		</>
	),
	renderError: (
		<>
			<CardShape x={-76} y={50} angle={-72} scale={0.65} accent="actionSplit" />
			<CardBackShape x={76} y={46} angle={58} scale={0.65} />
			<CardShape y={-22} angle={162} scale={0.8} accent="actionDelete" />
			<Stroke d="M-72 -40l-20 -12M-64 -70l-12 -18M78 -48l20 -12" color="actionDelete" width={6} />
		</>
	),
	readError: (
		<>
			<CardShape x={-14} y={-4} angle={-6}>
				<Stroke
					d="M-36 -42q9 -12 18 0t18 0t18 0t18 0M-36 -10q9 -12 18 0t18 0t18 0M-36 22q9 -12 18 0t18 0"
					color="priorityNone"
					width={7}
				/>
			</CardShape>
			<Badge x={52} y={50} color="actionDelete">
				<Stroke d="M0 -16v18M0 16v0.1" color="onAccent" />
			</Badge>
		</>
	),
	databaseError: (
		<>
			<Group x={-20} angle={-10}>
				<Shape d={TORN_LEFT_PATH} color="card" />
				<Dot x={-37} y={-58} radius={6} color="actionDelete" />
			</Group>
			<Group x={20} angle={10}>
				<Shape d={TORN_RIGHT_PATH} color="card" />
				<Shape d="M56 28v43q0 7 -7 7h-43a50 50 0 0 1 50 -50z" color="actionDelete" />
			</Group>
		</>
	),
	recovery: (
		<Group angle={-5} scale={1.08}>
			<Shape d={TORN_LEFT_PATH} color="card" />
			<Shape d={TORN_RIGHT_PATH} color="card" />
			<Shape d="M-32 -50l60 -8l3 24l-60 8z" color="actionPrimary" />
			<Shape d="M-30 20l60 8l-3 24l-60 -8z" color="actionPrimary" />
		</Group>
	),
};
