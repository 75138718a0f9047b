export function SuggestionStrip() {
  return null;
}
