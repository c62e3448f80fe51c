import { EMPTY_DRAWINGS } from './emptyDrawings';
import { ERROR_DRAWINGS } from './errorDrawings';
import { Canvas } from './shapes';

const DRAWINGS = { ...EMPTY_DRAWINGS, ...ERROR_DRAWINGS };

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
	return <Canvas>{DRAWINGS[name]}</Canvas>;
}
