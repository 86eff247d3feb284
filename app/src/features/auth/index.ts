export { demoCodeAtom, destinationAtom, signInTo } from './sign-in-state';
