export function ClipboardPanel() {
  return null;
}
