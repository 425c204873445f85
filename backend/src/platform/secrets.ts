import { argon2id, hash, verify } from 'argon2';
import { limitAsync } from 'es-toolkit';

/** OWASP's setting for argon2id. */
const COST = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

// One at a time, so that a whole crew signing in together takes no more memory than one worker.
const inTurn = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);

export function hashSecret(secret: string): Promise<string> {
  return inTurn(() => hash(secret.normalize(), COST));
}

/** Takes as long without a hash as with one, so that timing does not tell which addresses are known. */
export async function matchesSecret(stored: string | undefined, secret: string): Promise<boolean> {
  if (stored !== undefined) return inTurn(() => verify(stored, secret.normalize()));
  await hashSecret(secret);
  return false;
}
