/** A non-interactive picture of the keys in the current theme, height and language. */
export function KeyboardPreview() {
  return null;
}
