export { complaintHandlers } from './handlers';
