/** Undefined for text that is not JSON, as a damaged record or a broken frame may be. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
