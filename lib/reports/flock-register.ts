import type { Wording } from '@/lib/text/wording';
import { yearOf } from '@/lib/time/day';

import { adaptBirdColumn, createBirdColumns, createDateFormatter } from './bird-columns';
import type { Column } from './layout/table';
import { buildRegister, isFromAnotherLoft, listRegisterYears, type RegisterEntry } from './register-entries';
import { renderTableReport, type Report, type ReportContext } from './report';
import type { RequestOf } from './request';

function formatReason({ bird, direction, date }: RegisterEntry, { t }: Wording): string | undefined {
  if (direction === 'departure')
    return bird.departureReason && t(`movements.reasons.${bird.departureReason}`);
  if (isFromAnotherLoft(bird))
    return t(bird.purchaseEntryId ? 'reports.register.bought' : 'reports.register.acquired');
  return date && t('reports.register.hatched');
}

function createColumns(context: ReportContext): Column<RegisterEntry>[] {
  const { loft, wording } = context;
  const { t } = wording;
  const formatDate = createDateFormatter(wording);
  const { ring, sex, breedAndColour } = createBirdColumns(context);
  return [
    {
      label: t('common.date'),
      width: 86,
      getCell: ({ date }) => ({ text: formatDate(date) ?? t('reports.register.noDate') }),
    },
    {
      label: t('reports.register.entry'),
      width: 86,
      getCell: (entry) => ({ text: t(`movements.${entry.direction}`), detail: formatReason(entry, wording) }),
    },
    ...[{ ...ring, width: 116 }, sex, { ...breedAndColour, width: 136 }].map(adaptBirdColumn),
    {
      label: t('reports.register.keeper'),
      width: 138,
      getCell({ bird, direction }) {
        const contact = loft.get('contact', direction === 'arrival' ? bird.sellerId : bird.buyerId);
        if (contact) return { text: contact.name, detail: contact.address };
        return direction === 'arrival' ? { text: bird.origin } : {};
      },
    },
    {
      label: t('reports.register.flockCount'),
      width: 62,
      align: 'right',
      getCell: ({ flockCount }) => ({ text: String(flockCount), isBold: true }),
    },
  ];
}

export function renderFlockRegister(request: RequestOf<'register'>, context: ReportContext): Promise<Report> {
  const { loft, wording, today } = context;
  const { t, number } = wording;
  const year = request.year ?? listRegisterYears(loft, today)[0] ?? yearOf(today);
  const { openingCount, closingCount, entries } = buildRegister(loft, year, today);
  const arrivalCount = entries.filter(({ direction }) => direction === 'arrival').length;
  const closingDate = year === yearOf(today) ? today : `${year}-12-31`;
  const formatCountLabel = (date: string) =>
    t('reports.register.countOn', { date: wording.day(date, 'short') });

  return renderTableReport(
    {
      title: t('reports.kinds.register.title'),
      subtitle: t('reports.register.subtitle', { year }),
      fileNameSuffix: String(year),
      legend: ['cock', 'hen'],
      figures: [
        { label: formatCountLabel(`${year}-01-01`), value: number(openingCount) },
        { label: t('reports.register.arrivals'), value: number(arrivalCount) },
        { label: t('reports.register.departures'), value: number(entries.length - arrivalCount) },
        { label: formatCountLabel(closingDate), value: number(closingCount) },
      ],
      columns: createColumns(context),
      groups: [{ items: entries }],
      closingParagraphs: entries.some(({ date }) => !date) ? [t('reports.register.noDateNote')] : [],
    },
    context,
  );
}
