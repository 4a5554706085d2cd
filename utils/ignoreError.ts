/** A rejection handler for best-effort calls, whose failure must not reach the seller. */
export function ignoreError(): undefined {
  return undefined;
}
