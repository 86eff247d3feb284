export { BriefFields } from './brief-fields';
export { draftAtom, type Draft } from './draft';
