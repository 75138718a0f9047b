export function KeyGrid() {
  return null;
}
