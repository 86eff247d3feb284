export { Complaints, GetHelp } from './get-help';
