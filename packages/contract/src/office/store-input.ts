import type { Language } from '@loyalty/rules/format';
import { explainHoursProblem, type HoursProblem } from '@loyalty/rules/hours/problems';
import { readDayHours, readHours } from '@loyalty/rules/hours/read';
import type { RegularHours } from '@loyalty/rules/hours/schedule';
import { isInJapan } from '@loyalty/rules/japan';
import { prefectureNamed, prefectureOfAddress } from '@loyalty/rules/prefectures';
import { plainDigits } from '@loyalty/rules/text';
import { z } from 'zod';
import { line, paragraphs, webUrl } from '../fields';

const narrow = (typed: string): string => typed.normalize('NFKC');

/** Left out or null, the branch has none. */
const optional = <Field extends z.ZodType>(field: Field): z.ZodDefault<z.ZodNullable<Field>> =>
  field.nullable().default(null);

export const storeFields = z.object({
  code: line(32)
    .overwrite(narrow)
    .regex(/^[\p{L}\p{N}][\p{L}\p{N}._-]*$/u, 'Use letters, digits, ".", "_" and "-"'),
  name: line(100).min(1),
  kana: optional(line(100).overwrite(narrow)),
  prefecture: optional(line(30)).describe('Taken from the address when left out'),
  address: line(200).min(1),
  lat: z.number(),
  lng: z.number(),
  phone: optional(
    line(30)
      .overwrite((typed) => narrow(typed).replace(/[‐-―−ー]/g, '-'))
      .refine(
        (phone) => /^(?:0\d{8,10}|\+\d{8,15})$/.test(plainDigits(phone).replace(/[().]/g, '')),
        'Must be a phone number that starts with 0 or +',
      ),
  ),
  hours: optional(paragraphs(1000)).describe('As a person writes them, such as 17:00～翌2:00'),
  closed: optional(paragraphs(200)).describe('Regular days off, such as 月曜日'),
  notice: optional(paragraphs(500)).describe('Shown to diners in the note, after any remarks in the hours'),
  reservationUrl: optional(webUrl),
  bookingSeats: optional(z.int().min(1).max(2000)),
});
export type StoreFields = z.output<typeof storeFields>;
export type StoreField = keyof StoreFields;

type StoredFields = Omit<StoreFields, 'hours' | 'closed'> & Record<'hoursText' | 'closedText', string | null>;

/** A stored branch as its form or its row of a sheet holds it. */
export function fieldsOf(store: StoredFields): StoreFields {
  const { code, name, kana, prefecture, address, lat, lng, phone, notice, reservationUrl, bookingSeats } =
    store;
  const written = { hours: store.hoursText, closed: store.closedText };
  return {
    code,
    name,
    kana,
    prefecture,
    address,
    lat,
    lng,
    phone,
    ...written,
    notice,
    reservationUrl,
    bookingSeats,
  };
}

interface StoreProblem extends Record<Language, string> {
  field: StoreField;
}

/** What follows from a branch's fields. */
export interface Understood {
  prefecture: string;
  regularHours: RegularHours;
  /** Remarks found among the hours and closed days. */
  remarks: string | null;
}

const explained = (problem: HoursProblem): Record<Language, string> => ({
  en: explainHoursProblem(problem, 'en'),
  ja: explainHoursProblem(problem, 'ja'),
});

function positionProblem({ lat, lng }: Partial<StoreFields>): StoreProblem | null {
  if (typeof lat !== 'number' || typeof lng !== 'number' || isInJapan(lat, lng)) return null;
  if (isInJapan(lng, lat)) {
    return {
      field: 'lat',
      en: `Latitude ${lat} and longitude ${lng} are swapped.`,
      ja: `緯度（${lat}）と経度（${lng}）が逆になっています。`,
    };
  }
  return {
    field: lat >= 24 && lat <= 46 ? 'lng' : 'lat',
    en: `Latitude ${lat}, longitude ${lng} is outside Japan.`,
    ja: `緯度${lat}・経度${lng}は日本の範囲外です。`,
  };
}

function prefectureOf(typed: string | null | undefined, address: string): string | StoreProblem {
  const ofAddress = prefectureOfAddress(address)?.name;
  const named = typed ? prefectureNamed(typed)?.name : ofAddress;
  if (named && (named === ofAddress || !ofAddress)) return named;
  if (named) {
    const en = `The prefecture is ${named}, but the address is in ${ofAddress}.`;
    return { field: 'prefecture', en, ja: `都道府県は${named}ですが、住所は${ofAddress}になっています。` };
  }
  if (typed) {
    return {
      field: 'prefecture',
      en: `"${typed}" is not a prefecture.`,
      ja: `「${typed}」は都道府県名ではありません。`,
    };
  }
  return {
    field: 'address',
    en: 'The address names no prefecture. Start it with one, or fill in the prefecture.',
    ja: '住所から都道府県を判断できません。都道府県から入力するか、都道府県を指定してください。',
  };
}

/** The rules that span fields. Each runs if its fields are there, so one pass finds every problem. */
export function understandStore(fields: Partial<StoreFields>): {
  understood: Understood | null;
  problems: StoreProblem[];
} {
  const prefecture = fields.address ? prefectureOf(fields.prefecture, fields.address) : null;
  const reading = readHours({ hours: fields.hours ?? '', closed: fields.closed ?? '' });
  const problems = [
    typeof prefecture === 'string' ? null : prefecture,
    positionProblem(fields),
    reading.ok ? null : { field: reading.field, ...explained(reading.problem) },
  ].filter((problem) => problem !== null);

  const isWhole = problems.length === 0 && reading.ok && typeof prefecture === 'string';
  return {
    problems,
    understood: isWhole ? { prefecture, regularHours: reading.regular, remarks: reading.note } : null,
  };
}

export const storeInput = storeFields.superRefine((fields, context) => {
  for (const { field, en } of understandStore(fields).problems) {
    context.addIssue({ code: 'custom', path: [field], message: en });
  }
});

export const dayHoursText = paragraphs(200)
  .min(1)
  .superRefine((text, context) => {
    const reading = readDayHours(text);
    if (!reading.ok) context.addIssue({ code: 'custom', message: explained(reading.problem).en });
  })
  .describe('Times as in a sheet, or 休業 or closed');
