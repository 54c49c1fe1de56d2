import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BreedFilterChip } from '@/components/birds/breed-filter-chip';
import { useEdit } from '@/components/editing/use-edit';
import { Chip, ChipRow, yearOptions } from '@/components/ui/chip';
import { FilterChip } from '@/components/ui/filter-chip';
import { pickOption } from '@/components/ui/option-sheet';
import { useLoft } from '@/hooks/use-loft';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { showSeasonOf } from '@/lib/birds/age';
import { flockOf } from '@/lib/birds/flock';
import { listOffspringSeasons } from '@/lib/breeding/offspring';
import { findLatestOffspringSeason } from '@/lib/reports/offspring';
import { listRegisterYears } from '@/lib/reports/register-entries';
import type { ReportKind, ReportRequest, RequestOf } from '@/lib/reports/request';
import { listVaccines, VACCINATION_WINDOWS, vaccinationWindowSetting } from '@/lib/reports/vaccinations';
import { listJudgedSeasons } from '@/lib/shows/results';
import { findShow, listShows, type ShowInfo } from '@/lib/shows/shows';
import type { Wording } from '@/lib/text/wording';

interface OptionsProps<Kind extends ReportKind> {
  request: RequestOf<Kind>;
  onChange(request: ReportRequest): void;
}

const createShowOptions = (shows: readonly ShowInfo[], wording: Wording) =>
  shows.map(({ id, name, date }) => ({ value: id, label: name, detail: wording.day(date) }));

function OptionRow({ children }: { children: ReactNode }) {
  return (
    <View className="px-4 pb-3">
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

function YearChip({
  years,
  value,
  onChange,
}: {
  years: number[];
  value?: number;
  onChange(year: number): void;
}) {
  const { t } = useWording();
  async function chooseYear() {
    const option = await pickOption({ title: t('reports.options.year'), options: yearOptions(years), value });
    if (option) onChange(option.value);
  }
  return value === undefined ? null : <Chip role="button" on label={String(value)} onPress={chooseYear} />;
}

function FlockOptions({ request, onChange }: OptionsProps<'flock'>) {
  const { t } = useWording();
  const loft = useLoft();
  return (
    <OptionRow>
      <BreedFilterChip
        breedIds={compact(uniq(flockOf(loft).map(({ breedId }) => breedId)))}
        value={request.breedId}
        onChange={(breedId) => onChange({ ...request, breedId })}
      />
      <Chip
        role="checkbox"
        label={t('common.notes')}
        on={!request.hideNotes}
        onPress={() => onChange({ ...request, hideNotes: !request.hideNotes })}
      />
    </OptionRow>
  );
}

function OffspringOptions({ request, onChange }: OptionsProps<'offspring'>) {
  const loft = useLoft();
  return (
    <OptionRow>
      <YearChip
        years={listOffspringSeasons(loft)}
        value={request.season ?? findLatestOffspringSeason(loft)}
        onChange={(season) => onChange({ ...request, season })}
      />
    </OptionRow>
  );
}

function ShowOptions({ request, onChange }: OptionsProps<'shows'>) {
  const wording = useWording();
  const loft = useLoft();
  const seasons = listJudgedSeasons(loft);
  const show = request.showId ? findShow(loft, request.showId) : undefined;
  const season = show ? showSeasonOf(show.date) : (request.season ?? seasons[0]);
  const shows = listShows(loft).filter(({ date }) => showSeasonOf(date) === season);
  return (
    <OptionRow>
      <YearChip
        years={seasons}
        value={season}
        onChange={(year) => onChange({ ...request, season: year, showId: undefined })}
      />
      <FilterChip
        label={wording.t('shows.fields.show')}
        options={createShowOptions(shows, wording)}
        value={show?.id}
        onChange={(showId) => onChange({ ...request, season, showId })}
      />

      <Chip
        role="checkbox"
        label={wording.t('shows.fields.remarks')}
        on={!request.hideNotes}
        onPress={() => onChange({ ...request, hideNotes: !request.hideNotes })}
      />
    </OptionRow>
  );
}

function VaccinationOptions({ request, onChange }: OptionsProps<'vaccinations'>) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const { setSetting } = useEdit();
  return (
    <OptionRow>
      <FilterChip
        label={t('shows.fields.show')}
        options={createShowOptions(listShows(loft), wording)}
        value={request.showId}
        onChange={(showId) => onChange({ ...request, showId })}
      />
      <FilterChip
        label={t('reports.options.vaccine')}
        options={listVaccines(loft).map((product) => ({ value: product, label: product }))}
        value={request.product}
        onChange={(product) => onChange({ ...request, product })}
      />
      <FilterChip
        label={t('reports.options.period')}
        options={VACCINATION_WINDOWS.map((count) => ({
          value: count,
          label: t('reports.options.lastDays', { count }),
        }))}
        value={useSetting(vaccinationWindowSetting) ?? undefined}
        onChange={(days) => setSetting(vaccinationWindowSetting, days ?? null)}
      />
      <Chip
        role="checkbox"
        label={t('reports.options.markedOnly')}
        on={Boolean(request.markedOnly)}
        onPress={() => onChange({ ...request, markedOnly: !request.markedOnly })}
      />
    </OptionRow>
  );
}

function RegisterOptions({ request, onChange }: OptionsProps<'register'>) {
  const years = listRegisterYears(useLoft(), useToday());
  return (
    <OptionRow>
      <YearChip
        years={years}
        value={request.year ?? years[0]}
        onChange={(year) => onChange({ ...request, year })}
      />
    </OptionRow>
  );
}

/** The filter chips above the preview. */
export function ReportOptions({ request, onChange }: OptionsProps<ReportKind>) {
  switch (request.kind) {
    case 'flock':
      return <FlockOptions request={request} onChange={onChange} />;
    case 'offspring':
      return <OffspringOptions request={request} onChange={onChange} />;
    case 'shows':
      return <ShowOptions request={request} onChange={onChange} />;
    case 'vaccinations':
      return <VaccinationOptions request={request} onChange={onChange} />;
    case 'register':
      return <RegisterOptions request={request} onChange={onChange} />;
    default:
      return null;
  }
}
