import argon2 from 'argon2';

// OWASP's settings for Argon2id. Each hash records its own, so they can be raised later.
const COST = {type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export const hashSecret = (secret) => argon2.hash(secret, COST);

/** Takes as long without a hash as with one, so the time doesn't tell whether an account exists. */
export const matchesHash = (secret, hash) => (hash ? argon2.verify(hash, secret) : hashSecret(secret).then(() => false));
