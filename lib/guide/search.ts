import { searchKey } from '@/lib/text/compare';
import type { Language } from '@/locales';
import { guideChapters as de } from '@/locales/de/guide/chapters';
import { guideChapters as en } from '@/locales/en/guide/chapters';
import type { GuidePage } from '@/locales/guide-page';

type ChapterId = keyof typeof en;

const CHAPTERS: Record<Language, Record<ChapterId, Record<string, GuidePage>[]>> = { de, en };

function listChapters(language: Language) {
  return (Object.keys(en) as ChapterId[]).map((chapterId) => ({
    id: chapterId,
    pages: CHAPTERS[language][chapterId].flatMap((group, groupIndex) =>
      Object.entries(group).map(([key, page]) => ({ ...page, id: `${chapterId}/${groupIndex}/${key}` })),
    ),
  }));
}

export const findGuidePage = (language: Language, id: string) =>
  listChapters(language)
    .flatMap(({ pages }) => pages)
    .find((page) => page.id === id);

/** Returns the chapters, reduced to the pages that contain every word of `query`. */
export function searchGuide(language: Language, query: string) {
  const terms = query.split(/\s+/).map(searchKey).filter(Boolean);
  const matchesQuery = ({ title, intro, steps, notes }: GuidePage) =>
    terms.every((term) => [title, intro, ...steps, ...notes].some((text) => searchKey(text).includes(term)));
  return listChapters(language)
    .map(({ id, pages }) => ({ id, pages: pages.filter(matchesQuery) }))
    .filter(({ pages }) => pages.length > 0);
}
