export { accountHandlers } from './handlers';
export { ensureUser, lockUser, nameWords, setName, toUser, userById } from './users';
