export const PASSPHRASE = 'barley-harvest-passphrase';

export const fillNewPassphrase = (app, confirmation = PASSPHRASE) =>
  app.fillFields({ 'Backup passphrase': PASSPHRASE, 'Repeat the passphrase': confirmation });

/** Runs in the page. */
function overrideIterationCount() {
  if (!isSecureContext) return;
  const deriveBits = crypto.subtle.deriveBits.bind(crypto.subtle);
  crypto.subtle.deriveBits = (algorithm, ...args) => deriveBits({ ...algorithm, iterations: 1 }, ...args);
}

/** Runs PBKDF2 with one iteration, also after a reload. The key still depends on the passphrase and salt. */
export async function reduceKeyDerivationCost({ page }) {
  await page.addInitScript(overrideIterationCount);
  await page.evaluate(overrideIterationCount);
}

/** Starts on any tab. */
export async function openBackupScreen(app) {
  await app.tap('Settings');
  await app.tap(/^Backup/);
}

export async function signIn(app, { email, password }) {
  await app.tap('Sign in');
  await app.fillFields({ 'E-mail address': email, Password: password });
  await app.tap('Sign in');
  await app.getControl('Sign out').waitFor();
}

/** Starts and ends on the Backup screen, and returns `{ fileName, filePath }`. */
export async function saveBackupFile(app) {
  await app.tap(/^Save a backup file/);
  await fillNewPassphrase(app);
  const file = await app.downloadFile('Encrypt and save');
  await app.tap('Yes, it is saved');
  await app.getControl('Backup', 'heading').waitFor();
  return file;
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseBackupFile(app, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose a backup file'),
  ]);
  await chooser.setFiles(file);
}

export async function submitPassphrase(app, passphrase = PASSPHRASE) {
  await app.fillFields({ 'Backup passphrase': passphrase });
  await app.tap('Open backup');
}

/** Starts on Onboarding or a recovery screen, and ends on the restore preview. */
export async function openBackupFile(app, file) {
  await app.tap(/^Restore a backup/);
  await app.tap(/^Restore from a file/);
  await chooseBackupFile(app, file);
  await submitPassphrase(app);
}
