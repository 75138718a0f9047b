export function LanguagePicker(_props: { side: 'theirLang' | 'myLang' }) {
  return null;
}
