import { importRosterRows, previewMessages } from '../support/imports';

const LONG_NAME = 'María de los Ángeles Fernández-Villanueva y Santamaría Ortiz';

export async function walkScreens({ app, captureScreen }) {
  await importRosterRows(app, [
    `${LONG_NAME},North,RP`,
    'Ezra Quill,North',
    'Ezra Quill,South',
    'Ida Voss,North',
  ]);
  await app.tap(/^Paste reports/);
  await captureScreen('text');
  await previewMessages(app, [
    `[02/01/2027, 09:14] ${LONG_NAME}: Dec: 52 hrs, 2 studies`,
    '[02/01/2027, 09:15] Ezra Quill: Hi brother, I shared. 1 study',
    '[02/01/2027, 09:16] Ida Voss: Aux pioneer, 30 hours',
    '[02/01/2027, 09:17] Ida Voss: Thank you!',
  ]);
  await app.getControl('Ezra Quill · South').waitFor();
  await captureScreen('questions');
  await app.tap(/^Use .* for all/);
  await app.tap('Ezra Quill · South');
  await captureScreen('ready');
  await app.tap(/^María/);
  await captureScreen('editor');
}
