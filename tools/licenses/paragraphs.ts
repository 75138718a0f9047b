/** Joins lines that were wrapped for a terminal, and keeps each list item and table row on its own. */
function unwrapLines(paragraph: string): string {
  return paragraph
    .split(/\n(?=\s*(?:[-*|]|\d+\.|Copyright)\s)/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n');
}

/** Splits a plain-text or Markdown notice into paragraphs that a phone can wrap. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/\r/g, '')
    .replace(/^(```\w*|[-=| ]{4,})$/gm, '')
    .replace(/^#+ |`/gm, '')
    .replace(/\[([^\]]+)\]\(([^)]+)\)/g, '$1 ($2)')
    .split(/\n\s*\n/)
    .map(unwrapLines)
    .filter(paragraph => paragraph !== '');
}
