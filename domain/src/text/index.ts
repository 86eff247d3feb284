export { addressLine } from './address-line';
export * from './dates';
export type { notices } from './en/notices';
export { t } from './t';
