/** Returns the text of each `BEGIN:name` to `END:name` block. A block without its end runs to the next one. */
export function splitBlocks(text: string, name: string): string[] {
  const endPattern = new RegExp(`^END:${name}[ \\t]*$`, 'im');
  return text
    .split(new RegExp(`^BEGIN:${name}[ \\t]*$`, 'im'))
    .slice(1)
    .map((block) => {
      const [body, ...rest] = block.split(endPattern);
      return `BEGIN:${name}${body}${rest.length > 0 ? `END:${name}` : ''}`;
    });
}

/** Removes byte order marks, which joined files have in the middle too, and makes every line end in LF. */
export function normalizeLines(text: string): string {
  return text.replace(/\r+\n?/g, '\n').replace(/^\uFEFF/gm, '');
}
