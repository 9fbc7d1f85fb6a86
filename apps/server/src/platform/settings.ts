import { resolve } from 'node:path';
import { email, password, webUrl } from '@loyalty/contract/fields';
import { z } from 'zod';
import { SetupError } from './setup-error';

const hint = <Schema extends z.ZodType>(schema: Schema, fix: string): z.ZodType<z.output<Schema>> =>
  z.unknown().transform((value, check) => {
    const result = schema.safeParse(value);
    if (!result.success) check.addIssue(fix);
    return result.data as z.output<Schema>;
  });

const schema = z
  .object({
    PORT: hint(z.coerce.number().int().min(0).max(65_535), 'must be a number from 0 to 65535').default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((folder) => resolve(folder)),
    CHAIN_NAME: z.string().default('串どころ'),
    CHAIN_CONTACT: z.string().default(''),
    DATABASE_URL: hint(
      z.string().regex(/^postgres(ql)?:\/\//),
      'must look like postgres://user:password@host/database',
    ).optional(),
    APP_SECRET: hint(
      z.string().min(32),
      'needs at least 32 characters; make one with: openssl rand -hex 32',
    ).optional(),
    OFFICE_EMAIL: hint(email, 'must be an email address').optional(),
    OFFICE_PASSWORD: hint(password, 'must be 8 to 128 characters long').optional(),
    RATE_LIMIT_SCALE: hint(z.coerce.number().positive(), 'must be a number above 0, such as 1 or 10').default(
      1,
    ),
    PUBLIC_URL: hint(
      webUrl.refine((url) => URL.parse(url)?.pathname === '/').transform((url) => new URL(url).origin),
      'must be the address that people open, with no path, such as https://app.example.jp',
    ).optional(),
    SMTP_URL: hint(
      z.url({ protocol: /^smtps?$/ }),
      'must look like smtps://user:password@mail.example.jp',
    ).optional(),
    MAIL_FROM: hint(email, 'must be an email address').optional(),
    TRUST_PROXY: hint(
      z
        .string()
        .transform((list) => list.split(',').map((entry) => entry.trim()))
        .pipe(
          z.array(
            z.union([
              z.ipv4(),
              z.ipv6(),
              z.cidrv4(),
              z.cidrv6(),
              z.enum(['loopback', 'linklocal', 'uniquelocal']),
            ]),
          ),
        ),
      "must list the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8",
    ).optional(),
    LOG_LEVEL: hint(
      z.enum(['info', 'warn', 'error', 'silent']),
      'must be info, warn, error or silent',
    ).default('info'),
  })
  .superRefine((settings, check) => {
    const needs = (given: keyof typeof settings, needed: keyof typeof settings, why: string): void => {
      if (settings[given] && !settings[needed]) {
        check.addIssue({
          code: 'custom',
          path: [needed],
          message: `must be set along with ${given}: ${why}`,
        });
      }
    };
    needs(
      'DATABASE_URL',
      'APP_SECRET',
      'make one with `openssl rand -hex 32`, and give every process the same',
    );
    needs(
      'PUBLIC_URL',
      'SMTP_URL',
      'a public server confirms addresses by mail, since each one is worth vouchers',
    );
    needs('OFFICE_EMAIL', 'OFFICE_PASSWORD', 'there is no default password');
    needs('OFFICE_PASSWORD', 'OFFICE_EMAIL', 'together they create the first head-office user');
  });

export type Settings = z.output<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}
