export { signedIn, useSignedInCode } from './signed-in';
