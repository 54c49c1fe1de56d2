import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { i18n, type Language } from '@/locales';

import type { Phone } from './phone';

/** Operates the app by translation keys, so that the same steps run in every language. */
export class TourDriver {
  constructor(
    readonly phone: Phone,
    private readonly language: Language,
    private readonly onInspect: (stateName: string) => Promise<void>,
  ) {}

  /** The text of `key` as a regular expression source in which each parameter matches any value. */
  private getPattern(key: string) {
    const text = i18n.getResource(this.language, 'translation', key);
    if (typeof text !== 'string') throw new Error(`Unknown translation key: ${key}`);
    return text
      .split(/{{\w+}}/)
      .map(escapeRegExp)
      .join('.+');
  }

  matchText(key: string) {
    return new RegExp(`^${this.getPattern(key)}$`);
  }

  /** Finds a button by its accessible name, by the label of a picker, or by one of its texts. */
  private findButton(key: string) {
    const { phone } = this;
    const byName = phone.role('button', new RegExp(`^${this.getPattern(key)}(: .+)?$`));
    return byName.or(phone.role('button').filter({ has: phone.page.getByText(this.matchText(key)) })).first();
  }

  async pressButtons(...keys: string[]) {
    for (const key of keys) await this.findButton(key).tap();
  }

  async pressTestId(testId: string) {
    await this.phone.inFront(this.phone.page.getByTestId(testId)).first().tap();
  }

  async selectTab(key: string, ...buttonKeys: string[]) {
    await this.phone.tab(this.matchText(key));
    await this.pressButtons(...buttonKeys);
  }

  selectOption(key: string) {
    return this.phone.choose(this.matchText(key));
  }

  /** Reports the current state once the text of `key` is visible. */
  async inspectState(key: string) {
    await expect(this.phone.text(this.matchText(key))).toBeVisible();
    await this.onInspect(key);
  }

  async inspectTab(key: string, expectedKey = key) {
    await this.selectTab(key);
    await this.inspectState(expectedKey);
  }

  async inspectOption(key: string, expectedKey = key) {
    await this.selectOption(key);
    await this.inspectState(expectedKey);
  }

  async pressAndInspect(buttonKey: string, expectedKey = buttonKey) {
    await this.pressButtons(buttonKey);
    await this.inspectState(expectedKey);
  }

  /** Opens a sheet, inspects it and closes it. */
  async visitSheet(buttonKey: string, expectedKey = buttonKey) {
    await this.pressAndInspect(buttonKey, expectedKey);
    await this.pressButtons('common.close');
  }

  /** Opens a screen, inspects it and navigates back. */
  async visitScreen(buttonKey: string, expectedKey = buttonKey) {
    await this.pressAndInspect(buttonKey, expectedKey);
    await this.pressButtons('common.back');
  }

  /** Opens an empty form, inspects it with its validation errors and closes it. */
  async visitInvalidForm(buttonKey: string) {
    await this.pressButtons(buttonKey);
    await this.visitSheet('common.save', 'common.checkFields');
  }
}
