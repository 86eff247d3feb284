export { BriefFields } from './brief-fields';
export type { Draft } from './draft';
