export { parseOpml } from './outlines/parse.ts';
export { serializeOpml } from './outlines/serialize.ts';
export type { OpmlDocument, OpmlFeed, OpmlFolder } from './outlines/types.ts';
