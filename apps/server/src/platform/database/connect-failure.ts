import { SetupError } from '../setup-error';

const FIXES: [code: RegExp, fix: string][] = [
  [/^28/, 'Check its user and password, and that pg_hba.conf admits this machine.'],
  [/^3D000$/, 'Create that database with createdb, or correct its name.'],
  [/^ERR_INVALID_URL$/, 'Percent-encode any special characters in its password.'],
  [/CERT|TLS|SSL/, "Check its sslmode, and give the server's authority as sslrootcert."],
];

/** Says why the first connection failed. The address is not repeated, since it holds the password. */
export function connectFailure({ code = '', message }: NodeJS.ErrnoException): SetupError {
  const fix =
    FIXES.find(([pattern]) => pattern.test(code))?.[1] ??
    'Check its host, port, user and password, and that PostgreSQL is running.';
  return new SetupError(`Cannot use DATABASE_URL (${message || code}). ${fix}`);
}
