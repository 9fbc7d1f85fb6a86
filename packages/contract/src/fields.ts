import { LANGUAGES } from '@loyalty/rules/format';
import { plainDigits, plainEmail } from '@loyalty/rules/text';
import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

// Four-digit years outside this span are typing mistakes, and some are beyond the database.
const isPlausibleYear = (value: string): boolean => value >= '1970' && value < '3000';
const IMPLAUSIBLE_YEAR = 'The year must be from 1970 to 2999';

export const instant = z.iso.datetime({ offset: true }).refine(isPlausibleYear, IMPLAUSIBLE_YEAR);
export const date = z.iso.date().refine(isPlausibleYear, IMPLAUSIBLE_YEAR);

/** An instant in a reply. The server wrote it, so it is not checked again. */
export const timestamp = z.string().meta({ format: 'date-time' });

const NO_CONTROLS = 'Control characters are not allowed';

/** One line of a person's text. */
export const line = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, NO_CONTROLS);

/** A person's text with line breaks. */
export const paragraphs = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^(?:[\n\r\t]|[^\p{Cc}\p{Cs}])*$/u, NO_CONTROLS);

export const digits = (count: number): z.ZodString =>
  z
    .string()
    .max(64)
    .overwrite(plainDigits)
    .refine((value) => value.length === count && /^\d+$/.test(value), `Must be ${count} digits`);

export const email = z.string().max(254).overwrite(plainEmail).check(z.email());
export const password = z.string().min(8).max(128);

export const webUrl = line(2000).check(z.url({ protocol: /^https?$/ }));

export const mailLanguage = z.enum(LANGUAGES).default('ja').describe('Of the mail');

export const cursorQuery = z.object({ cursor: z.string().max(300).optional() });

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** The reply of a call that has nothing to tell. */
export const done = z.object({});
