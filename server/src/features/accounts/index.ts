export { accountHandlers } from './handlers';
export { ensureUser, listStaff, lockUser, nameWords, setName, toUser, userById } from './users';
