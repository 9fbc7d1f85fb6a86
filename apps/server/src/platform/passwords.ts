import { hash, verify } from '@node-rs/argon2';

/** argon2id at the library's defaults. NFKC makes a password the same on every keyboard. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** With no account it takes as long to say no, so that timing does not tell which addresses exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
