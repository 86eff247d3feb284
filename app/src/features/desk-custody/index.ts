export { ClosingScreen } from './closing-screen';
export { RecordWarnings, StillOut, Whereabouts } from './warnings';
