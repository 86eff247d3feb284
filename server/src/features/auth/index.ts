export { forgetOldSignIns } from './codes';
export { authHandlers } from './handlers';
export { authenticator } from './sessions';
