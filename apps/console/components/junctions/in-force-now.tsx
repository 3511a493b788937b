/** Every hold, strategy and fault, under its heading. It does not scroll by itself. */
export function InForceNow() {
  return null;
}
