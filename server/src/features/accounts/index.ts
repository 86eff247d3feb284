export { accountHandlers } from './handlers';
export { ensureUser, lockUser, toUser } from './users';
