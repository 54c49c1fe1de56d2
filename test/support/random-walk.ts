import { createRandom } from '@/dev/demo/random';

import type { Phone } from './phone';

const TEXT_INPUTS = ['', '7', '24', '2026', '12,50', '96', 'AB 1', 'ab-2', '<b>&"=ä', 'x'.repeat(300)];
const DATE_INPUTS = ['2019-03-31', '2026-01-01', '2026-05-01', '2026-05-25', '2026-10-25'];
const UPLOAD_PATHS = ['assets/icon.png', 'test/fixtures/spreadsheets/loft-clean.csv', 'package.json'];
const RESTART_INTERVAL = 200;
const LANGUAGE_INTERVAL = 400;

interface StepInput {
  /** In [0, 1). Selects one of the available controls. */
  position: number;
  isDoublePress: boolean;
  text: string;
  date: string;
}

/** Runs in the page, which is several times faster than a round trip per event. Returns what it did. */
async function operateControl({ position, isDoublePress, text, date }: StepInput) {
  const waitForTimeout = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
  const getName = (control: Element) => control.getAttribute('aria-label') ?? control.textContent ?? '';
  const selector =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [data-testid=bird-row] [data-testid=ring]';
  const controls = [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => getName(control) !== 'Dev panel')
    // Without the extra weight, a long form would hardly ever be saved or left.
    .flatMap((control) =>
      Array(/^(Save|Speichern|Back|Zurück|Close|Schließen)$/.test(getName(control)) ? 3 : 1).fill(control),
    );
  const control: HTMLElement | undefined = controls[Math.floor(position * controls.length)];
  const title = [...document.querySelectorAll('h1, [role=dialog] h2')].find(
    (heading) => !heading.closest('[aria-hidden=true]'),
  )?.textContent;
  if (!control) return waitForTimeout(50).then(() => ({ title, name: 'waiting', touchPoint: undefined }));

  control.scrollIntoView({ block: 'center', inline: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  const point = [x + width / 2, y + height / 2] as const;
  const name = getName(control);
  // Row gestures need trusted touch events.
  if (control.closest('[data-testid=bird-row]')) return { title, name, touchPoint: point };

  if (control.matches('textarea, input:not([type=checkbox])')) {
    // React ignores a value that is set through the instance's own setter.
    const setValue = Object.getOwnPropertyDescriptor(Object.getPrototypeOf(control), 'value')!.set!;
    setValue.call(control, control.matches('[type=date]') ? date : text);
    control.dispatchEvent(new Event('input', { bubbles: true }));
  } else {
    control.click();
    if (isDoublePress) {
      await waitForTimeout(0);
      document.elementFromPoint(...point)?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    }
  }
  await waitForTimeout(5);
  return { title, name, touchPoint: undefined };
}

async function switchLanguage(phone: Phone, languageName: string) {
  await phone.tab(/^(More|Mehr)$/, /^(Settings|Einstellungen)$/);
  await phone.choose(languageName);
  await phone.press(/^(Back|Zurück)$/);
}

/** Operates `stepCount` random controls. Throws at the first page error. Returns the titles of the visited screens and sheets. */
export async function runRandomWalk(
  phone: Phone,
  seed: number,
  stepCount: number,
  checkStoredLoft: () => Promise<void>,
) {
  const { page } = phone;
  const random = createRandom(seed);
  const history = [];
  let uploadPath = UPLOAD_PATHS[0];
  // A restart can remove the file input before it is answered.
  page.on('filechooser', (chooser) => chooser.setFiles(uploadPath).catch(() => {}));

  for (let step = 1; step <= stepCount; step++) {
    uploadPath = random.pick(UPLOAD_PATHS);
    const input = {
      position: random.real(0, 1),
      isDoublePress: random.bool(0.1),
      text: random.pick(TEXT_INPUTS),
      date: random.pick(DATE_INPUTS),
    };
    const { title, name, touchPoint } = await page.evaluate(operateControl, input);
    history.push({ title, name });
    if (touchPoint) {
      await page.touchscreen.tap(...touchPoint);
      if (input.isDoublePress) await page.touchscreen.tap(...touchPoint);
      // A single tap is recognised only after the double-tap timeout.
      await page.waitForTimeout(270);
    }
    if (phone.errors.length > 0) {
      throw new Error(
        `Step ${step} of seed ${seed}: ${phone.errors[0]}\nLast steps: ${JSON.stringify(history.slice(-8))}`,
      );
    }
    if (step % RESTART_INTERVAL === 0) {
      await phone.restart();
      await checkStoredLoft();
    }
    if (step % LANGUAGE_INTERVAL === 0)
      await switchLanguage(phone, step % (2 * LANGUAGE_INTERVAL) ? 'Deutsch' : 'English');
  }
  return new Set(history.map(({ title }) => title));
}
