import { openRosterImport, previewRosterLines } from '../support/imports';

const LINES = [
  'Name,Group,Role',
  'María de los Ángeles Fernández-Villanueva y Santamaría Ortiz,North,RP',
  'Ezra Quill,South',
  'Ezra Quill,South',
  'Ida Voss,North,AP',
  'Ida Voss,North',
];

export async function walkScreens({ app, captureScreen }) {
  await openRosterImport(app);
  await captureScreen('source');
  await previewRosterLines(app, LINES.slice(1));
  await captureScreen('unreadable');
  await app.tap('Edit the list');
  await previewRosterLines(app, [...LINES.slice(0, 3), 'Ida Voss,North,Former pioneer', ',South']);
  await captureScreen('problems');
  await app.tap('Edit the list');
  await previewRosterLines(app, LINES);
  await captureScreen('questions');
}
