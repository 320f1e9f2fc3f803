/** Splits `markdown` at its first heading. The steps are shown between the two parts. */
export function splitBody(markdown: string): { introduction: string; details: string } {
  const headingIndex = markdown.search(/^#{1,6} /m);
  const splitIndex = headingIndex < 0 ? markdown.length : headingIndex;
  return { introduction: markdown.slice(0, splitIndex), details: markdown.slice(splitIndex) };
}
