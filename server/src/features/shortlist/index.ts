export { shortlistHandlers } from './handlers';
export { favouritesOf, forgetShortlist, shortlistOf } from './shortlists';
export { castVotes } from './votes';
