import { withPlainDigits } from './digits';

export const phonePattern = /^[1-9]\d{9}$/;
/** Only mobile numbers can receive a sign-in code. */
export const mobilePattern = /^[6-9]\d{9}$/;
export const pinPattern = /^\d{6}$/;
export const gstinPattern = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/;
export const emailPattern = /^[^\s@]+@[^\s@]+$/;
export const codePattern = /^\d{6}$/;

/** Drops what people type inside a run of digits, which may be in any Indian script. */
export function withoutSeparators(typed: string): string {
  return withPlainDigits(typed).replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
}

/** "+91 98450 12345" and "098450-12345" both give "9845012345". */
export function normalisePhone(typed: string): string {
  return withoutSeparators(typed).replace(/^(?:(?:\+|00)?91)?0?(?=\d{10}$)/, '');
}

export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}
