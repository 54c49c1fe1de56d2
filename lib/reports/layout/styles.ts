import { markup } from './markup';
import { formatFontStyle } from './text-metrics';

/** The font stack must stay within the fonts that `text-metrics` covers. */
export const BASE_STYLES = markup`
* { box-sizing: border-box; margin: 0; padding: 0 }
html {
  --ink: #18181b; --muted: #52525b; --rule: #d4d4d8; --tint: #f4f4f5; --primary: #15803d;
  --cock: #1d4ed8; --hen: #be185d; --mark: #c2410c;
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; color-scheme: only light;
}
body { font-family: Helvetica, Arial, Roboto, sans-serif; ${formatFontStyle({ size: 12 })}; color: var(--ink); overflow-wrap: anywhere }
p { white-space: pre-line }
.page { display: flex; flex-direction: column }
.page + .page { break-before: page }
header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 8px; border-bottom: 2px solid var(--primary); margin-bottom: 12px }
h1 { color: var(--primary) }
address { font-style: normal; text-align: right }
footer { display: flex; gap: 14px; margin-top: auto; ${formatFontStyle({ size: 10 })}; color: var(--muted); white-space: nowrap }
footer .origin { margin-right: auto }
.strong { font-weight: bold }
.muted { color: var(--muted); font-weight: normal }
.symbol { width: 1em; height: 1em; margin-right: 0.3em; position: relative; top: 0.1em; vertical-align: top; fill: none; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round }
.symbol.cock { stroke: var(--cock) }
.symbol.hen { stroke: var(--hen) }
.symbol.mark { stroke: var(--mark); fill: var(--mark) }`;
