export { SlotsScreen } from './slots-screen';
export { PatternScreen } from './pattern-screen';
