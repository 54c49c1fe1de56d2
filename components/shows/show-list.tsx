import type { ReactElement } from 'react';

import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { buildShowRows, formatShowSeason, type ShowRow } from '@/lib/shows/sections';
import type { ShowInfo } from '@/lib/shows/shows';

import { ShowCard } from './show-card';

/** `shows` must be latest first. */
export function ShowList({ shows, empty }: { shows: readonly ShowInfo[]; empty: ReactElement }) {
  const { t } = useWording();
  const rows = buildShowRows(shows, useToday());

  function renderRow({ show, section, isFirstInSection }: ShowRow) {
    const card = <ShowCard show={show} />;
    if (!isFirstInSection) return card;
    const title =
      section === 'upcoming' ? t('shows.upcoming') : t('shows.season', { season: formatShowSeason(section) });
    return <Section title={title}>{card}</Section>;
  }

  return (
    <List
      items={rows}
      keyOf={({ show }) => show.id}
      kindOf={({ isFirstInSection }) => (isFirstInSection ? 'section' : 'card')}
      renderItem={renderRow}
      empty={empty}
    />
  );
}
