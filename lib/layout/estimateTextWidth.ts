/** In ems. Every other character is at most one em wide. */
const ASCII_CHARACTER_WIDTH = 0.55;

/** Returns the approximate width of `text` on one line, in points. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const asciiCount = text.match(/[ -~]/g)?.length ?? 0;
  return fontSize * (text.length - asciiCount + asciiCount * ASCII_CHARACTER_WIDTH);
}
