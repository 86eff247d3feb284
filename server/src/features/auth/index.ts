export { forgetOldSignIns, forgetSignIns, isLockedOut } from './codes';
export { authHandlers } from './handlers';
export { authenticator } from './sessions';
