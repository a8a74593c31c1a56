const RANDOM_DIGITS = 8;

/** Lower-case letters and digits, so it is safe in a key, a path and a link. Unique on one device, and no secret. */
export function newId(): string {
  const random = Math.floor(Math.random() * 36 ** RANDOM_DIGITS);
  return Date.now().toString(36) + random.toString(36).padStart(RANDOM_DIGITS, '0');
}
