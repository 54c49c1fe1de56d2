/** Matches up to and including the next bracket outside a string. */
const NEXT_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*[{}[\]]/y;
/** The nesting depth of a record in `{ "records": [ { … } ] }`. */
const ITEM_DEPTH = 3;
/** Several times the largest record that the store accepts. */
const MAX_PENDING_CHARS = 2_000_000;

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/**
 * Gives the result of `JSON.parse` for text that arrives in chunks, so that a large export is never one
 * string or one blocking call. Each container at `ITEM_DEPTH` is parsed as soon as it is complete, and
 * the placeholder `[index]` replaces it in the outline, which is parsed last. All validation is left to
 * the native `JSON.parse`: a tokenizer written in JavaScript would run without a JIT on Hermes.
 */
export function createChunkedJsonParser() {
  const items: unknown[] = [];
  const outlineParts: string[] = [];
  let pendingText = '';
  let scanIndex = 0;
  let depth = 0;

  function pushText(chunk: string): void {
    const text = pendingText + chunk;
    const outline: string[] = [];
    let consumedIndex = 0;
    NEXT_BRACKET.lastIndex = scanIndex;
    while (NEXT_BRACKET.test(text)) {
      scanIndex = NEXT_BRACKET.lastIndex;
      const bracketIndex = scanIndex - 1;
      if (text[bracketIndex] === '{' || text[bracketIndex] === '[') {
        depth += 1;
        if (depth === ITEM_DEPTH) {
          outline.push(text.slice(consumedIndex, bracketIndex), `[${items.length}]`);
          consumedIndex = bracketIndex;
        }
      } else {
        if (depth === ITEM_DEPTH) {
          items.push(JSON.parse(text.slice(consumedIndex, scanIndex)));
          consumedIndex = scanIndex;
        }
        depth -= 1;
      }
    }
    outlineParts.push(outline.join(''));
    pendingText = text.slice(consumedIndex);
    scanIndex -= consumedIndex;
    if (pendingText.length > MAX_PENDING_CHARS)
      throw new SyntaxError(`No complete item within ${MAX_PENDING_CHARS} characters`);
  }

  function finishParsing(): unknown {
    const root: unknown = JSON.parse(outlineParts.join('') + pendingText);
    const parents = isContainer(root) ? Object.values(root).filter(isContainer) : [];
    for (const parent of parents) {
      for (const key of Object.keys(parent)) {
        const placeholder = parent[key];
        if (Array.isArray(placeholder)) parent[key] = items[placeholder[0]];
      }
    }
    return root;
  }

  return {
    pushText,
    finishParsing,
    getItemCount: () => items.length,
    /** After a `SyntaxError`, whether it is in the item that follows the complete ones. */
    isInsideItem: () => depth >= ITEM_DEPTH,
  };
}
