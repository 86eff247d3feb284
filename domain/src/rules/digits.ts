// In the ten scripts from Devanagari to Sinhala, zero's code point ends in 6.
const zeroAtSix = /(?=\p{Nd})[\u0966-\u0def]/gu;
// Urdu's two forms, Ol Chiki, Meetei Mayek and full-width.
const zeroAtZero = /[\u0660-\u0669\u06f0-\u06f9\u1c50-\u1c59\uabf0-\uabf9\uff10-\uff19]/g;

/** "५६००३८" and "௫௬௦௦௩௮" both give "560038". */
export function withPlainDigits(typed: string): string {
  return typed
    .replace(zeroAtSix, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(zeroAtZero, (digit) => String(digit.charCodeAt(0) % 16));
}
