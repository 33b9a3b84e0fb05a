import { hash, verify } from '@node-rs/argon2';
import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import pLimit from 'p-limit';

/** Argon2id, the library's default algorithm, with 19 MiB and two passes. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Half of libuv's four threads, which token checks, files and photos also need. */
const MAX_CONCURRENT_HASHES = 2;
const MAX_QUEUED_HASHES = 400;

const hashQueue = pLimit(MAX_CONCURRENT_HASHES);

async function runInHashQueue<Result>(task: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) throw new ProblemError(commonErrors.unavailable);
  return hashQueue(task);
}

/** Keyboards differ in how they encode an accented letter. */
const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return runInHashQueue(() => hash(normalizePassword(password), ARGON2_OPTIONS));
}

/** Takes as long when `passwordHash` is undefined, so timing does not reveal a missing account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return runInHashQueue(() => verify(passwordHash, normalizePassword(password)));
  await hashPassword(password);
  return false;
}
