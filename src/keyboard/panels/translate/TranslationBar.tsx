export function TranslationBar() {
  return null;
}
