import * as v from 'valibot';
import { isCalendarDate } from '../rules/india-time';
import { limits } from '../rules/limits';
import {
  mobilePattern,
  normalisePhone,
  phonePattern,
  pinPattern,
  withoutSeparators,
} from '../rules/patterns';

// A message here completes a sentence that starts with the field's name.

export const text = (maxChars: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(maxChars, `must be at most ${maxChars} characters`),
    v.check((value) => !value.includes('\0'), 'must not contain a NUL character'),
    // A database would store something else in its place, and no link can be made of it.
    v.check((value) => !/\p{Cs}/u.test(value), 'must not contain half of a character'),
  );

export const requiredText = (maxChars: number) => v.pipe(text(maxChars), v.nonEmpty('must not be empty'));

export const whole = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
};

export const between = (min: number, max: number) => {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
};

export const listOf = <Item extends v.GenericSchema>(item: Item, max: number) =>
  v.pipe(v.array(item), v.maxLength(max, `must have at most ${max} items`));

/** A number in a query string. */
export const inQuery = <Schema extends v.GenericSchema<number>>(schema: Schema) =>
  v.pipe(v.union([v.number(), v.pipe(v.string(), v.nonEmpty(), v.transform(Number))]), schema);

/** A yes or no in a query string. */
export const Flag = v.union(
  [
    v.boolean(),
    v.pipe(
      v.picklist(['true', 'false']),
      v.transform((flag) => flag === 'true'),
    ),
  ],
  'must be true or false',
);

export const Id = requiredText(64);
export const Name = requiredText(limits.nameChars);
export const Note = text(limits.noteChars);
export const Reason = requiredText(limits.noteChars);
export const Paise = whole(0, Number.MAX_SAFE_INTEGER);
export const PricePaise = whole(limits.minPricePaise, limits.maxPricePaise);
export const Latitude = between(-90, 90);
export const Longitude = between(-180, 180);

const TypedPhone = v.pipe(text(40), v.transform(normalisePhone));
export const Phone = v.pipe(TypedPhone, v.regex(phonePattern, 'must be 10 digits'));
export const Mobile = v.pipe(TypedPhone, v.regex(mobilePattern, 'must be a 10-digit mobile number'));
export const Pin = v.pipe(text(40), v.transform(withoutSeparators), v.regex(pinPattern, 'must be 6 digits'));

const dateMessage = 'must be a date such as 2027-01-20';
export const CalendarDate = v.pipe(
  v.string(),
  v.regex(/^2\d{3}-\d\d-\d\d$/, dateMessage),
  v.check(isCalendarDate, dateMessage),
);
export const ClockTime = v.pipe(v.string(), v.isoTime('must be a 24-hour time such as 14:30'));

export const pageQuery = (defaultRows = 24) => ({
  limit: v.optional(inQuery(whole(1, limits.pageRows)), defaultRows),
  cursor: v.optional(requiredText(400)),
});

export const page = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });

/** A reply that is sent as a file, not as JSON. The name is the shop's own, in plain ASCII. */
export const Download = v.object({ name: v.string(), bytes: v.instance(Uint8Array) });

/** A whole page, for the app to print or save as a PDF. */
export const Printable = v.object({ html: v.string() });

export const Done = v.object({ ok: v.literal(true) });
export const Point = v.object({ lat: Latitude, lng: Longitude });
export const MaybeText = v.nullable(v.string());
export const MaybeNumber = v.nullable(v.number());
