import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { createTranslator } from '../../src/i18n/createTranslator';
import { someRecords } from '../../test/records';

/** A Tuesday. */
const NOW = '2027-03-23T09:00:00+01:00';

/** What tests do to the preview, in the user's terms. */
export class AppDriver {
  readonly t;
  readonly language;
  readonly phone: Locator;
  private hasClock = false;

  constructor(
    readonly page: Page,
    locale = 'en',
    /** A test that causes a console error on purpose takes it out of this list. */
    readonly faults = [],
  ) {
    this.language = locale.slice(0, 2);
    this.t = createTranslator(this.language);
    this.phone = page.getByRole('main');
  }

  async setClock(now) {
    this.hasClock = true;
    await this.page.clock.setSystemTime(new Date(now));
  }

  useRealClock() {
    this.hasClock = true;
  }

  async open(path = '/') {
    if (!this.hasClock) {
      await this.setClock(NOW);
    }
    await this.page.goto(path);
    await this.phone.getByRole('button').first().waitFor();
  }

  /** Stores the records (see test/records.ts), then launches at the path. */
  async openWith(records, path = '/') {
    await this.open('/settings');
    await this.page.evaluate((all) => window.previewTools.loadRecords(all), someRecords(records));
    await this.open(path);
  }

  async openWithSample(days, path = '/') {
    await this.open('/settings');
    await this.page.evaluate((options) => window.previewTools.loadSample(options), { days });
    await this.open(path);
  }

  /** Runs SQL on the app's own connection: to see what is stored, or to make writes fail. */
  query(source) {
    return this.page.evaluate(
      async (text) => (await window.previewTools.getCore()).database.read((sql) => sql.all(text)),
      source,
    );
  }

  control(role, name) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.control('button', name);
  }

  tab(name) {
    return this.control('tab', name);
  }

  text(text) {
    return this.phone.getByText(text).filter({ visible: true });
  }

  field(label) {
    return this.phone.getByRole('textbox', { name: label });
  }

  handle(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  get sheet() {
    return this.phone.getByRole('dialog');
  }

  get dialog() {
    return this.phone.getByRole('alertdialog');
  }

  pickerField(label) {
    return this.phone.getByRole('button', { name: `${label}: ` });
  }

  async answerPicker(value) {
    await this.sheet.locator('input').fill(value);
    await this.sheet.getByRole('button', { name: this.t('common.done') }).click();
  }

  /** Sets a date or time field. */
  async pick(label, value) {
    await this.pickerField(label).click();
    await this.answerPicker(value);
  }

  save() {
    return this.handle('form-save').click();
  }

  confirm() {
    return this.handle('dialog-confirm').click();
  }

  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async centreOf(locator: Locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async dragBy(locator: Locator, right, down) {
    await locator.hover();
    const { x, y } = await this.centreOf(locator);
    await this.page.mouse.down();
    await this.page.mouse.move(x + right, y + down, { steps: 14 });
    await this.page.mouse.up();
  }

  async dragOnto(source: Locator, target: Locator) {
    const [from, to] = [await this.centreOf(source), await this.centreOf(target)];
    await this.dragBy(source, to.x - from.x, to.y - from.y);
  }

  /** Fails on a serious accessibility violation. With SCREENSHOTS set to a folder, it also saves a picture there. */
  async inspect(name) {
    if (await this.sheet.count()) {
      await this.sheet.getByRole('button').first().click({ trial: true });
    }
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .include('main')
      .analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect.soft(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${name}: ${id}: ${node.html}`))).toEqual([]);
    if (process.env.SCREENSHOTS) {
      const { width } = this.page.viewportSize();
      await this.page.screenshot({ path: `${process.env.SCREENSHOTS}/${this.language}-${width}-${name}.png` });
    }
  }
}
