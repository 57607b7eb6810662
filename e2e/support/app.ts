import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';

const SAMPLES = join(__dirname, '../../packages/core/testing/households');
export const SAMPLE_TODAY = { starter: '2026-01-20', 'six-months': '2026-06-24' };
export type Sample = keyof typeof SAMPLE_TODAY;

export function sampleFile(name: string) {
  return JSON.parse(readFileSync(join(SAMPLES, `${name}.json`), 'utf8'));
}

/** The app as a person uses it. Screens underneath stay in the page, so every locator takes only what is visible. */
export class App {
  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  id(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, level: 1, exact: true });
  }

  /** The sheet or dialog on top. */
  get dialog(): Locator {
    return this.page.getByRole('dialog').last();
  }

  /** Taps a button, in the open sheet if there is one. */
  async tap(name: string | RegExp) {
    const within = this.dialog.or(this.page.locator('body:not(:has([role="dialog"]))'));
    await within.getByRole('button', { name, exact: true }).first().click();
  }

  async tab(name: 'Home' | 'Accounts' | 'Activity' | 'Plan' | 'Goals') {
    await this.page.getByRole('tab', { name }).click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Chooses a segment or a chip. */
  async choose(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async toggle(name: string) {
    await this.page.getByRole('switch', { name, exact: true }).click();
  }

  /** Chooses from a picker field or a filter chip. */
  async pick(label: string, option: string) {
    await this.tap(new RegExp(`^${label}(:|$)`));
    await this.dialog
      .getByRole('radio')
      .filter({ has: this.page.getByText(option, { exact: true }) })
      .first()
      .click();
  }

  async pickDate(label: string, day: string) {
    await this.tap(new RegExp(`^${label}:`));
    await this.field('Type a date').fill(day);
  }

  /** Saves a full-screen form and waits for it to close. */
  async save() {
    await this.tap('Save');
    await expect(this.button('Save')).toHaveCount(0);
  }

  /** Noon of that day, with time running on. */
  async setToday(day: string) {
    await this.page.clock.setSystemTime(new Date(`${day}T17:00:00Z`));
  }

  /** As after a purchase. The built app has no store to reach, so the cached entitlement stands. */
  async ownLifetime() {
    const entitlement = JSON.stringify({ lifetime: true, productId: 'lifetime', verifiedAt: null });
    await this.page.addInitScript((value) => localStorage.setItem('entitlement', value), entitlement);
  }

  /** Partners are "Partner A" and "Partner B". Cycles are biweekly from `anchor` unless `cycle` says otherwise. */
  async onboard({ today = '2026-01-20', anchor = '2026-01-16', cycle = 'Biweekly' } = {}) {
    await this.setToday(today);
    await this.page.goto('/');
    await this.fill({
      'Household name': 'Our home',
      'Your name': 'Partner A',
      'Partner’s name (optional)': 'Partner B',
    });
    await this.choose(cycle);
    if (cycle !== 'Semi-monthly') await this.pickDate('Anchor date', anchor);
    await this.tap('Start planning');
    await expect(this.heading('Our home')).toBeVisible();
  }

  /** `file` is an export as an object or text, or with `path`, a file on disk. */
  async chooseFile(button: string | RegExp, file: { path: string } | object | string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    if (typeof file === 'object' && 'path' in file) return (await chooser).setFiles(file.path);
    const buffer = Buffer.from(typeof file === 'string' ? file : JSON.stringify(file));
    await (await chooser).setFiles({ name: 'household.json', mimeType: 'application/json', buffer });
  }

  /** A fresh install restored from an export, with the lifetime limits unless `free`. */
  async restore(file: object, today: string, { free = false } = {}) {
    if (!free) await this.ownLifetime();
    await this.setToday(today);
    await this.page.goto('/');
    await this.chooseFile('Restore from a file', file);
    await this.button('Restore this plan').click({ timeout: 60_000 });
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible({ timeout: 60_000 });
  }

  async restoreSample(name: Sample, options?: { free: boolean }) {
    await this.restore(sampleFile(name), SAMPLE_TODAY[name], options);
  }

  async addAccount(name: string, amount: string, kind = 'Checking') {
    await this.tab('Accounts');
    await this.tap('Add account');
    await this.choose(kind);
    await this.fill({
      Name: name,
      [['Credit card', 'Loan'].includes(kind) ? 'Amount owed' : 'Opening balance']: amount,
    });
    await this.save();
  }

  async addExpense(amount: string, { payee = '', account = '', category = '' } = {}) {
    await this.tab('Activity');
    await this.tap('Add transaction');
    await this.fill({ Amount: amount, Payee: payee });
    if (account) await this.pick('Account', account);
    if (category) await this.pick('Category', category);
    await this.save();
  }
}
