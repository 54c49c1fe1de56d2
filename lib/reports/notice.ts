import { markup } from './layout/markup';
import { createPageLayout, type PageContext, type PagedDocument } from './layout/page';
import { formatFontStyle } from './layout/text-metrics';

/** One page with a secret in large monospace type, such as the sync code. */
export interface Notice {
  title: string;
  code: string;
  paragraphs: string[];
}

const NOTICE_STYLES = markup`
.code { margin: 36px 0; padding: 28px 16px; border: 2px solid var(--ink); border-radius: 12px; text-align: center; font: bold 28px/40px Menlo, monospace }
.paragraph { margin-bottom: 14px; ${formatFontStyle({ size: 16 })} }`;

export function renderNotice({ title, code, paragraphs }: Notice, context: PageContext): PagedDocument {
  const content = markup`<p class="code">${code}</p>${paragraphs.map((text) => markup`<p class="paragraph">${text}</p>`)}`;
  const document = createPageLayout({ title }, context).renderDocument([content], NOTICE_STYLES);
  return { ...document, isConfidential: true };
}
