import { demoLoft } from '@/dev/demo';

import { TODAY, type Start } from './phone';
import { getFixturePath } from './spreadsheets';
import { make, makeBird } from './test-loft';
import type { TourDriver } from './tour-driver';
import { createExportSource } from './transfer-device';

const demoRecords = demoLoft({ birds: 90, seed: 1, today: TODAY });
const judgedBird = demoRecords.findLast(
  ({ id, sex, greyed, fatherId }) =>
    sex === 'cock' &&
    fatherId &&
    !greyed &&
    demoRecords.some((record) => record.fatherId === id) &&
    demoRecords.some((record) => record.birdId === id && record.grade),
);
const records = [
  ...demoRecords,
  make('photo', { birdId: judgedBird.id, localUri: 'photos/remote.jpg', takenAt: TODAY }),
  make('colourVariety', { name: 'Kupferschimmel' }),
];
const conflictingBirds = [
  { ...makeBird('D 9 24 AB 1', { sex: 'cock', fatherId: 'b', origin: 'Leipzig' }), id: 'a' },
  { ...makeBird('D 9 24 AB 2', { sex: 'cock', fatherId: 'a' }), id: 'b' },
  makeBird('D 9 24 AB 1', { origin: 'Kassel' }),
];

async function openJudgedBird({ phone }: TourDriver) {
  await phone.role('searchbox').fill(judgedBird.ringNumber);
  await phone.row(judgedBird.ringNumber).press('Enter');
}

async function visitBirds(tour: TourDriver) {
  await tour.inspectTab('tabs.birds', 'guide.tutorial.step');
  await tour.pressAndInspect('guide.tutorial.skip', 'tabs.birds');
  await tour.visitSheet('birds.fields.sex', 'common.all');
  await tour.pressButtons('birds.add');
  await tour.pressAndInspect('common.save', 'common.checkFields');
  await tour.visitSheet('birds.fields.colourVariety');
  await tour.visitSheet('birds.fields.fatherId', 'birds.addAncestor');
  await tour.selectOption('sex.hen');
  await tour.pressAndInspect('common.close', 'common.discard.title');
  await tour.pressButtons('common.discard.agree');
  await openJudgedBird(tour);
  await tour.pressButtons('common.edit');
  await tour.visitSheet('common.delete', 'birds.delete.grey');
  await tour.pressButtons('common.close');
  await tour.pressAndInspect('birds.leftTheFlock', 'birds.addReason');
}

async function visitBirdDetail(tour: TourDriver) {
  await tour.selectTab('tabs.birds');
  await openJudgedBird(tour);
  await tour.inspectState('birds.tabs.pedigree');
  await tour.inspectTab('birds.tabs.details');
  await tour.visitSheet('movements.addArrival', 'movements.arrivalOf');
  for (const tab of ['offspring', 'health', 'shows', 'genes']) await tour.inspectTab(`birds.tabs.${tab}`);
  await tour.visitSheet('genetics.bird.edit', 'genetics.editor.birdText');
  await tour.inspectTab('birds.tabs.photos', 'photos.onAnotherDevice');
  await tour.pressAndInspect('photos.onAnotherDevice', 'photos.position');
  await tour.visitSheet('photos.dateTitle');
  await tour.pressButtons('common.close');
  await tour.visitScreen('birds.findMate', 'mates.inbreeding');
  await tour.pressButtons('birds.leftTheFlock', 'birds.addReason');
  await tour.inspectOption('movements.reasons.sold', 'movements.saleHint');
}

async function visitPairs(tour: TourDriver) {
  await tour.inspectTab('tabs.pairs', 'pairs.activeCount_other');
  await tour.visitInvalidForm('pairs.add');
  await tour.pressAndInspect('boxes.named', 'pairs.end');
  await tour.visitSheet('common.edit', 'planning.outlook');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('boxes.title', 'boxes.count');
  await tour.visitInvalidForm('boxes.add');
  await tour.pressButtons('common.back');
  await tour.visitScreen('birds.findMate', 'mates.start.title');
  await tour.pressAndInspect('pairs.plan', 'planning.meanInbreeding');
  await tour.visitSheet('planning.settings.title');
  await tour.visitSheet('planning.birds.cock');
  await tour.pressButtons('common.back');
}

async function visitBroodsAndCalendar(tour: TourDriver) {
  await tour.inspectTab('tabs.broods', 'tasks.title');
  await tour.visitInvalidForm('broods.add');
  await tour.visitSheet('tasks.ring.action', 'tasks.ring.chick');
  await tour.pressAndInspect('tasks.ring.title_other', 'nest.title');
  await tour.visitSheet('nest.chick', 'nest.died');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('rings.title', 'rings.next');
  await tour.visitInvalidForm('rings.add');
  await tour.inspectTab('tabs.calendar', 'calendar.link.action');
  await tour.visitInvalidForm('calendar.event.add');
  await tour.phone.press(/2026$/);
  await tour.inspectState('calendar.chooseMonth');
}

async function visitTools(tour: TourDriver) {
  await tour.inspectTab('tabs.more', 'guide.title');
  await tour.visitScreen('birds.top.title', 'birds.top.count_other');
  await tour.pressAndInspect('genetics.title', 'genetics.empty.title');
  for (const sex of ['cock', 'hen']) {
    await tour.pressButtons(`genetics.parent.${sex}`);
    await tour.phone.role('dialog').getByRole('radio').first().tap();
  }
  await tour.inspectState('genetics.young.cock');
  await tour.visitSheet('genetics.carriers.title.cock');
  await tour.selectOption('genetics.modes.gene');
  await tour.visitSheet('genetics.parent.cock', 'genetics.editor.notation');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('figures.title', 'figures.ranking');
  await tour.inspectOption('figures.views.trends', 'figures.charts.rates');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('reports.title', 'reports.paper');
  await tour.visitSheet('reports.kinds.vaccinations.title', 'reports.sharePdf');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('varieties.title', 'birds.fields.colourVariety');
  await tour.pressAndInspect('birds.fields.colourVariety', 'varieties.nameHint');
  await tour.pressAndInspect('birds.tabs.genes', 'genetics.editor.colourText');
  await tour.pressButtons('common.close', 'common.close', 'common.back');
}

async function visitEntries(tour: TourDriver) {
  await tour.selectTab('tabs.more');
  await tour.pressAndInspect('finances.title', 'finances.byMonth');
  await tour.inspectOption('finances.byCategory');
  await tour.visitInvalidForm('finances.add');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('health.title', 'health.kinds.vaccination');
  await tour.visitInvalidForm('health.add');
  await tour.visitSheet('birds.count.birds_other', 'common.edit');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('movements.title', 'contacts.count_other');
  await tour.visitInvalidForm('contacts.add');
  await tour.phone.press(/^Birch Hill Loft/);
  await tour.inspectState('contacts.fields.address');
  await tour.pressButtons('common.close');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('shows.title', 'shows.byShow');
  await tour.visitInvalidForm('shows.add');
  await tour.inspectOption('shows.byBird');
  await tour.selectOption('shows.byShow');
  await tour.phone.press(/2025/);
  await tour.inspectState('shows.awards');
  await tour.pressTestId('result');
  await tour.inspectState('shows.germanScale');
  await tour.pressButtons('common.close', 'common.back', 'common.back');
}

async function visitSettingsAndGuide(tour: TourDriver) {
  const { phone } = tour;
  await tour.selectTab('tabs.more');
  await tour.pressAndInspect('settings.title', 'settings.theme');
  await tour.visitSheet('reports.breeder.add', 'reports.breeder.registrationHint');
  await tour.visitSheet('broods.ringingDay', 'breedingSettings.ringingDay.hint');
  await phone.role('switch', tour.matchText('sync.title')).tap();
  await tour.inspectState('sync.setUp.title');
  await tour.pressButtons('sync.setUp.join');
  await tour.visitSheet('sync.join.submit', 'sync.join.wrongLength');
  await tour.visitSheet('transfer.snapshots.label', 'transfer.snapshots.intro');
  await tour.visitSheet('legal.privacy.title');
  await tour.pressButtons('common.back');
  await tour.pressAndInspect('guide.title', 'guide.chapters.birds');
  await phone.role('button').nth(2).tap();
  await tour.inspectState('guide.notes');
  await tour.pressButtons('common.back', 'common.back');
}

async function visitImports(tour: TourDriver) {
  const { phone } = tour;
  const exportFile = { name: 'loft.json', buffer: createExportSource(records).bytes };
  await tour.selectTab('tabs.birds');
  await phone.upload(tour.matchText('transfer.backup.restore'), exportFile);
  await tour.inspectState('transfer.preview.comparison');
  await tour.pressButtons('common.close');
  await tour.pressAndInspect('birds.empty.import', 'spreadsheets.start.title');
  await phone.upload(tour.matchText('spreadsheets.start.choose'), getFixturePath('unclear-dates.csv'));
  await tour.inspectState('spreadsheets.questions.dateOrder');
  await phone.upload(/^unclear-dates\.csv/, getFixturePath('problems.csv'));
  await tour.inspectState('spreadsheets.preview.skipped_other');
  await tour.visitSheet('spreadsheets.columns.title', 'spreadsheets.columns.headerRow');
  await tour.pressAndInspect('spreadsheets.preview.confirm_other', 'spreadsheets.done.title');
}

async function visitEmptyStates(tour: TourDriver) {
  await tour.inspectState('birds.empty.title');
  await tour.visitSheet('birds.add', 'access.startTrial');
  await tour.inspectTab('tabs.pairs', 'pairs.empty.title');
  await tour.visitScreen('boxes.title', 'boxes.empty.title');
  await tour.visitScreen('pairs.plan', 'planning.empty.title');
  await tour.inspectTab('tabs.broods', 'broods.empty.title');
  await tour.visitScreen('rings.title', 'rings.empty.title');
  await tour.selectTab('tabs.more');
  await tour.visitScreen('birds.top.title', 'birds.top.emptyTitle');
  await tour.visitScreen('movements.title', 'contacts.empty.title');
  await tour.visitScreen('ancestors.title', 'ancestors.empty');
  for (const area of ['finances', 'shows', 'health', 'figures', 'varieties'])
    await tour.visitScreen(`${area}.title`, `${area}.empty.title`);
}

async function visitRepairs(tour: TourDriver) {
  await tour.selectTab('tabs.more');
  await tour.pressAndInspect('sync.settle.title', 'sync.loop.title');
  await tour.visitSheet('sync.duplicate.merge', 'sync.duplicate.introWithChoices');
  await tour.phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('loft/bird/')) localStorage[key] = '[';
  });
  await tour.phone.restart();
  await tour.inspectState('transfer.damage.banner');
  await tour.pressAndInspect('transfer.damage.repair', 'transfer.damage.intro');
}

type Visit = (tour: TourDriver) => Promise<void>;

const chainVisits =
  (...visits: Visit[]): Visit =>
  async (tour) => {
    for (const visit of visits) await visit(tour);
  };

/** A tour through the app's screens, sheets and states. Each section starts the app with its own `start`. */
export const TOUR_SECTIONS: { name: string; start: Start; visit: Visit }[] = [
  {
    name: 'tools and birds',
    start: { records, settings: { gesturesTaught: false } },
    visit: chainVisits(visitTools, visitBirds),
  },
  { name: 'entries and bird detail', start: { records }, visit: chainVisits(visitEntries, visitBirdDetail) },
  {
    name: 'pairs, broods and calendar',
    start: { records },
    visit: chainVisits(visitPairs, visitBroodsAndCalendar),
  },
  { name: 'settings, guide and imports', start: {}, visit: chainVisits(visitSettingsAndGuide, visitImports) },
  { name: 'empty states', start: { access: 'none' }, visit: visitEmptyStates },
  { name: 'repairs', start: { records: conflictingBirds }, visit: visitRepairs },
];
