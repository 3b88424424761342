import type { ReadPicked } from './types';

export const readPicked: ReadPicked = ({ file }) => new Response(file).arrayBuffer();
