import { DAY_MS, HOUR_MS } from '@loyalty/rules/jst';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyedHash } from './secret';

const LIFETIME_MS = { guest: 90 * DAY_MS, member: 90 * DAY_MS, staff: 12 * HOUR_MS };

export interface Bearer {
  role: keyof typeof LIFETIME_MS;
  id: string;
  /** Raising the epoch in the database ends every token that was signed before. */
  epoch: number;
}

interface Claims {
  sub: string;
  role: Bearer['role'];
  epoch: number;
  iat: number;
  exp: number;
}

export interface Tokens {
  sign(bearer: Bearer, now: number): string;
  /** Null for a token that is not ours or has expired. */
  verify(token: string, now: number): (Bearer & { issuedAt: number }) | null;
}

export function createTokens(secret: string): Tokens {
  const key = keyedHash(secret, 'tokens', '');
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is checked below, against the server's one clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const seconds = (ms: number): number => Math.floor(ms / 1000);

  return {
    sign: ({ role, id, epoch }, now) =>
      sign({
        sub: id,
        role,
        epoch,
        iat: seconds(now),
        exp: seconds(now + LIFETIME_MS[role]),
      } satisfies Claims),
    verify(token, now) {
      try {
        const { sub, role, epoch, iat, exp } = verify(token) as Claims;
        return seconds(now) < exp ? { role, id: sub, epoch, issuedAt: iat * 1000 } : null;
      } catch {
        return null;
      }
    },
  };
}
