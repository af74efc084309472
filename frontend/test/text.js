/** Turns line breaks and no-break spaces into single spaces, as Testing Library's queries do. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}
