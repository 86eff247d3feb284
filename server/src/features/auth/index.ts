export { authHandlers } from './handlers';
export { forgetOldSignIns, forgetSignIns, isLockedOut } from './limits';
export { issuePrintedCode } from './printed-code';
export { authenticator, signOutEverywhere } from './sessions';
export { codeLifeMinutes } from './stored-codes';
