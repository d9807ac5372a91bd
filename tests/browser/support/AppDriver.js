import { expect } from '@playwright/test';

/** Drives the app by roles and labels, as a user or a screen reader would. A string name matches exactly. */
export class AppDriver {
  expectedConsoleErrors = [];

  constructor(page, baseUrl) {
    this.page = page;
    this.baseUrl = baseUrl;
    this.allowedOrigins = new Set([baseUrl]);
  }

  /** Opens a fresh install, or one with `sampleName` loaded. `devState` overrides the simulated phone. */
  async open({
    currentTime = '2027-01-15T10:00',
    sampleName = '',
    seed = 1,
    theme = 'system',
    devState = {},
  } = {}) {
    await this.page.addInitScript(
      (options) => {
        if (!location.protocol.startsWith('http') || localStorage.getItem('sheaf-dev')) return;
        const clockOffsetMs = new Date(options.currentTime).getTime() - Date.now();
        localStorage.setItem(
          'sheaf-dev',
          JSON.stringify({ clockOffsetMs, notificationPermission: 'granted', ...options.devState }),
        );
        localStorage.setItem('preferences:sheaf.preferences', JSON.stringify({ theme: options.theme }));
        if (options.sampleName) sessionStorage.setItem('sheaf-dev-install', options.sampleName);
      },
      { currentTime, sampleName, theme, devState },
    );
    await this.page.goto(`${this.baseUrl}/?panel=off&seed=${seed}`);
    await this.page
      .getByRole('heading')
      .first()
      .waitFor({ timeout: sampleName === 'large' ? 300_000 : 30_000 });
  }

  /** Opens a fresh install and completes onboarding. */
  async onboard({ mode = 'Simple', role = 'Publisher', ...options } = {}) {
    await this.open(options);
    await this.tap('Get started');
    await this.tap(role, 'radio');
    await this.tap(mode, 'radio');
    await this.tap('Finish');
    await expect(this.getControl('Activity', 'tab')).toBeVisible();
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name, role = 'button') {
    return this.getControl(name, role).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(String(value));
  }

  /** Taps Save and waits until the form has closed. */
  async saveForm() {
    await this.tap('Save');
    await expect(this.getControl('Save')).toBeHidden();
  }

  /** Asserts tiles and value rows, which are labelled "<label>: <value>". */
  async expectValues(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await expect(this.getField(`${label}: ${value}`)).toBeVisible();
  }

  /** Calls a method of the dev controls, such as `setClock` or `updateState`. */
  callDevControl(methodName, ...args) {
    return this.page.evaluate(([name, values]) => window.sheafDev[name](...values), [methodName, args]);
  }

  /** Returns the text in the open share sheet, and closes it. */
  async readSharedText() {
    const sheet = this.getControl('Share sheet', 'dialog');
    const text = await sheet.locator('pre').textContent();
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toBeHidden();
    return text;
  }

  /** Taps a control that shares a file, and returns `{ fileName, filePath }`. */
  async downloadFile(name) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(name)]);
    return { fileName: download.suggestedFilename(), filePath: await download.path() };
  }

  /** Logs an entry from Home. */
  async logEntry(valuesByLabel) {
    await this.tap('Log activity');
    await this.fillFields(valuesByLabel);
    await this.saveForm();
  }

  /** Adds a person from Home or from the list of return visits. */
  async addPerson(name, { isStudy = false, ...valuesByLabel } = {}) {
    await this.tap(/^Add a person/);
    await this.fillFields({ 'Name or label': name, ...valuesByLabel });
    if (isStudy) await this.tap('Bible study', 'switch');
    await this.saveForm();
  }
}
