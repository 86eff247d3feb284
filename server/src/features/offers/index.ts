export { offerHandlers } from './handlers';
export { offerJob } from './send-offer';
