import { withPlainDigits } from './digits';
import { pinPattern } from './patterns';

/** PINs as people paste them: a column, or a line with commas, and "560 001" too. Nothing is dropped unsaid. */
export function readPinList(typed: string): { pins: string[]; unreadable: string[] } {
  const parts =
    withPlainDigits(typed)
      .replace(/\b(\d{3}) (\d{3})\b/g, '$1$2')
      .match(/[^\s,;|"]+/g) ?? [];
  return {
    pins: [...new Set(parts.filter((part) => pinPattern.test(part)))],
    unreadable: parts.filter((part) => !pinPattern.test(part)),
  };
}
