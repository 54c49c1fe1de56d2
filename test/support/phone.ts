import { expect, type Locator, type Page } from '@playwright/test';

import { replaceLoft } from '@/dev/demo/replace-loft';
import type { AccessStatus } from '@/lib/access/entitlement';
import type { StoredRecord } from '@/lib/records';

import { openTestLoft } from './test-loft';
import { TestStorage } from './test-storage';

export const TODAY = '2026-06-01';

export interface Start {
  records?: StoredRecord[];
  access?: AccessStatus;
  purchaseBehaviour?: 'works' | 'failing';
  /** Device settings by name, such as `{ language: 'de', theme: 'dark' }`. */
  settings?: Record<string, unknown>;
  /** The day on which the clock starts, or `real`. */
  today?: string;
  /** Lets the app reach the Firebase emulators. */
  online?: boolean;
}

type Name = string | RegExp;

/** The app in a browser profile of its own, worked as a user would. */
export class Phone {
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (entry) => {
      const isNetwork = /Failed to load resource|@firebase/.test(entry.text());
      if (entry.type() === 'error' && !isNetwork) this.errors.push(entry.text());
    });
  }

  async start({
    records = [],
    access = 'trial',
    purchaseBehaviour = 'works',
    settings = {},
    today = TODAY,
    online = false,
  }: Start = {}) {
    const { page } = this;
    const storage = new TestStorage();
    if (records.length) await replaceLoft(storage, records);
    const expiresAt = { none: null, legacy: null, expired: '2026-01-01T00:00:00.000Z' }[access as string];
    const state = {
      status: access,
      behaviour: purchaseBehaviour,
      expiresAt: expiresAt === undefined ? '2099-01-01T00:00:00.000Z' : expiresAt,
    };
    storage.values.set('dev/billing', JSON.stringify({ state, version: 0 }));
    for (const [name, value] of Object.entries({ gesturesTaught: true, ...settings })) {
      storage.values.set(`device/${name}`, JSON.stringify(value));
    }
    await page.goto('/metadata.json');
    await page.evaluate(
      (values) => values.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...storage.values],
    );
    const { origin } = new URL(page.url());
    if (!online)
      await page.route(
        (url) => url.protocol === 'http:' && url.origin !== origin,
        (route) => route.abort(),
      );
    if (today !== 'real') await this.setDay(today);
    await page.goto('/');
    await this.ready();
  }

  /** Moves the clock, which then runs on. The app notices at its next start. */
  setDay(day: string) {
    const shift = Date.parse(`${day}T10:00:00Z`) - Date.now();
    return this.page.addInitScript(`{
      const Real = (globalThis.RealDate ??= Date);
      globalThis.Date = new Proxy(Real, {
        construct: (_, values, target) => Reflect.construct(Real, values.length ? values : [Real.now() + ${shift}], target),
        get: (_, name) => (name === 'now' ? () => Real.now() + ${shift} : Real[name]),
      });
    }`);
  }

  ready() {
    return expect(this.page.getByRole('tab').first()).toBeVisible({ timeout: 60_000 });
  }

  async restart() {
    await this.page.reload();
    await this.ready();
  }

  /** Leaves out what lies under a sheet or on another screen. */
  inFront(locator: Locator) {
    return locator.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  text(words: Name) {
    return this.inFront(this.page.getByText(words)).first();
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Taps buttons, one after another. */
  async press(...names: Name[]) {
    for (const name of names) await this.role('button', name).first().tap();
  }

  /** A bottom tab, or a chip that acts as one. */
  async tab(name: Name, ...thenPress: Name[]) {
    await this.role('tab', name).first().tap();
    await this.press(...thenPress);
  }

  choose(name: Name) {
    return this.role('radio', name).first().tap();
  }

  input(label: string) {
    return this.inFront(this.page.getByLabel(label, { exact: true })).and(
      this.page.locator('input, textarea'),
    );
  }

  /** Types into text and date fields, by label. */
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.input(label).fill(value);
  }

  picker(label: string) {
    return this.role('button', new RegExp(`^${label}: `));
  }

  /** Opens a picker and takes the option or bird whose name holds `choice`. */
  async pick(label: string, choice: string) {
    await this.picker(label).tap();
    const sheet = this.role('dialog', label);
    await expect(sheet).toBeVisible();
    if (await sheet.getByRole('searchbox').count()) await sheet.getByRole('searchbox').fill(choice);
    const birds = sheet.getByRole('button', { name: choice }).filter({ has: this.page.getByTestId('ring') });
    const exact = (await sheet.getByRole('radio', { name: choice, exact: true }).count()) > 0;
    await sheet.getByRole('radio', { name: choice, exact }).or(birds).first().tap();
  }

  /** A row of the Birds list. */
  row(ring: string) {
    return this.inFront(this.page.getByTestId('bird-row')).filter({
      has: this.page.getByText(ring, { exact: true }),
    });
  }

  async openBird(ring: string) {
    await this.row(ring).tap({ position: { x: 24, y: 34 } });
    await expect(this.role('heading', ring)).toBeVisible();
  }

  get toast() {
    return this.page.getByTestId('toast').last();
  }

  /** Presses a button that opens the file picker, and picks this file. */
  async upload(button: Name, file: string | { name: string; buffer: Buffer }) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(button)]);
    await chooser.setFiles(
      typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' },
    );
  }

  /** Presses a button that shares a file. */
  async download(button: Name) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      this.press(button),
    ]);
    return {
      name: file.suggestedFilename(),
      buffer: Buffer.concat(await (await file.createReadStream()).toArray()),
    };
  }

  /** The records as the next start would find them. */
  async stored() {
    const values = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return (await openTestLoft({ storage: new TestStorage(new Map(values)) })).loft;
  }
}
