/**
 * Gives undefined for text that is not JSON. A SyntaxError would quote the
 * text, which may be a caller's or the model's.
 */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
