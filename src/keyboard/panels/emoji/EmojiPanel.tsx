export function EmojiPanel() {
  return null;
}
