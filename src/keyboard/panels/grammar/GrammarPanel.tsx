export function GrammarPanel() {
  return null;
}
