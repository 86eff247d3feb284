export { ballotPaper, earlierChoice, type Choice } from './ballot-paper';
export { shortlistHandlers } from './handlers';
export { favouritesOf, forgetShortlist, shortlistOf } from './shortlists';
export { castVotes } from './votes';
