export async function openRosterImport(app) {
  await app.tap('Congregation', 'tab');
  await app.tap(/^Import a roster/);
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseRosterFile(app, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(/^Choose (a|the) file/),
  ]);
  await chooser.setFiles(file);
}

export async function previewRosterLines(app, lines) {
  await app.fillFields({ 'Names or spreadsheet cells': lines.join('\n') });
  await app.tap('Preview');
}

/** Adds members from rows of "name,group,role", and returns to the dashboard. */
export async function importRosterRows(app, rows) {
  await openRosterImport(app);
  await previewRosterLines(app, ['Name,Group,Role', ...rows]);
  await app.tap(`Add ${rows.length} members`);
}

export async function previewMessages(app, lines) {
  await app.fillFields({ Messages: lines.join('\n') });
  await app.tap('Preview');
}
