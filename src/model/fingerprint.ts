// Both are prime, and their product stays below 2^53, so every step is exact.
const BASE = 65_537;
const MODULUS = 68_719_476_731;

/** Returns a 36-bit, non-cryptographic hash, to recognize `text` without storing it. */
export function createFingerprint(text: string): string {
  let hash = 1;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * BASE + text.charCodeAt(index)) % MODULUS;
  }
  return hash.toString(36);
}
