// argon2id, which is the library's default, at OWASP's recommended cost.
import { hash, verify } from '@node-rs/argon2';

const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards encode some letters in more than one way, and each must open the same account. */
const canonical = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password), COST);
}

/** With no hash to check it does the same work, so that an unknown username takes as long as a wrong password. */
export function checkPassword(storedHash: string | undefined, password: string): Promise<boolean> {
  return storedHash ? verify(storedHash, canonical(password)) : hashPassword(password).then(() => false);
}
