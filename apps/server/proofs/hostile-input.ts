import type { Call } from '@loyalty/contract/call';
import { z } from 'zod';
import type { Sent } from '../test/client';
import type { Dice } from '../test/seeded';

const cursorOf = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
const BAD_TEXT = [
  '', ' ', '\0', 'a\0b', '%', '\\', "'; drop table owners; --", '{a,"b', '😀'.repeat(40), 'あ'.repeat(700), '-1', '1e309',
  '99999999999999999999', '2147483648', 'NaN', '__proto__', NO_SUCH_ID, 'not-an-id', '0000-01-01', '2027-02-30', '9999-12-31',
  '1970-01-01', '2999-12-31', '0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '1970-01-01T00:00:00+23:59',
];
const BAD_JSON = [
  '\ud800',
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e308,
  [],
  [null],
  ['\0'],
  {},
];

// prettier-ignore
const CURSOR_PARTS = [
  '\0', '\ud800', 'x', 0, -1, 0.5, 2 ** 53 - 1, 1e308, null, true, NO_SUCH_ID, '2027-01-06', '2027-02-30', '0000-01-01',
  '2027-01-06T00:00:00.000Z', '0000-01-01T00:00:00.000Z', '2027-01-06T00:00:00+23:59', '12345678',
];

const PARTS = ['params', 'query', 'body'] as const;
const schemaOf = (call: Call, part: (typeof PARTS)[number]): any =>
  call[part] && z.toJSONSchema(call[part], { io: 'input', unrepresentable: 'any' });

/** A value that is likely to pass, from `known` by the field's name, or else from its schema. */
function sample(schema, name: string, known: Record<string, unknown>): any {
  if (name in known) return known[name];
  if (schema.anyOf) return sample(schema.anyOf[0], name, known);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [sample(schema.items, name.slice(0, -1), known)];
  if (schema.type === 'object') {
    const needed = Object.keys(schema.properties ?? {}).filter((field) => schema.required?.includes(field));
    return Object.fromEntries(needed.map((field) => [field, sample(schema.properties[field], field, known)]));
  }
  const byFormat = { 'date-time': '2027-01-08T19:00:00+09:00', date: '2027-01-08', uuid: NO_SUCH_ID };
  return byFormat[schema.format] ?? { integer: 1, number: 1, boolean: false }[schema.type] ?? '見本';
}

export function plausibleInput(call: Call, known: Record<string, unknown>): Sent {
  const parts = PARTS.filter((part) => call[part]).map((part) => [
    part,
    sample(schemaOf(call, part), '', known),
  ]);
  return Object.fromEntries(parts);
}

/** The plausible input with one thing wrong at a time: some bad values for each field, and broken bodies. */
export function* malformedInputs(call: Call, base: Sent, dice: Dice, perField: number): Generator<Sent> {
  for (const part of PARTS) {
    for (const field of Object.keys(schemaOf(call, part)?.properties ?? {})) {
      const pool = part === 'body' ? [...BAD_TEXT, ...BAD_JSON] : BAD_TEXT;
      const values: unknown[] = ['a\0b', part === 'body' ? 2 ** 31 : '2147483648'];
      for (let count = 0; count < perField; count++) values.push(dice.pick(pool));
      for (let count = 0; field === 'cursor' && count < perField * 6; count++) {
        const position = Array.from({ length: 1 + dice.below(3) }, () => dice.pick(CURSOR_PARTS));
        values.push(cursorOf(position.length === 1 ? position[0] : position));
      }
      for (const value of values) {
        const fields = base[part] as Record<string, any>;
        yield { ...base, [part]: { ...fields, [field]: value } };
        const item = Array.isArray(fields[field]) ? fields[field][0] : undefined;
        if (item === undefined) continue;
        const spoilt = typeof item === 'object' ? { ...item, [dice.pick(Object.keys(item))]: value } : value;
        yield { ...base, [part]: { ...fields, [field]: [spoilt] } };
      }
    }
  }
  if (call.keyed) yield { ...base, key: 'k'.repeat(201) };
  if (call.method === 'GET') return;
  for (const type of call.upload?.types.slice(0, 2) ?? ['application/json', 'text/plain'])
    for (const file of ['', '{"a":', 'null', '['.repeat(50_000), 'PK\x03\x04\0\0', 'code,name\n\0,"'])
      yield { ...base, file, type };
}
