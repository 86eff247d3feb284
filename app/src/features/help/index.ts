export { Complaints } from './complaints';
export { GetHelp } from './get-help';
