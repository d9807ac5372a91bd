import { expect, test } from './support/fixtures';

/** The production bundle has no module names, so each library is recognized by strings in its code. */
const PATTERNS_BY_LIBRARY = {
  firebase: /@firebase\/(app|auth)/,
  victory: /Victory(Container|Label|Axis)['"]/,
  papaparse: /BYTE_ORDER_MARK/,
  fflate: /invalid zip data/,
  'read-excel-file': /XLS_FILE_NOT_SUPPORTED|xl\/_rels\/workbook\.xml\.rels/,
  'write-excel-file': /<(worksheet|styleSheet) /,
};
const MODULE_PREFIX = '__d(';

/** Returns the source of each Metro module in a script, and whether its factory function has run. */
function listModules({ source, functions }) {
  const calledOffsets = new Set(
    functions.filter(({ ranges }) => ranges[0].count > 0).map(({ ranges }) => ranges[0].startOffset),
  );
  const offsets = [...source.matchAll(/^__d\(/gm)].map((match) => match.index);
  return offsets.map((offset, index) => ({
    source: source.slice(offset, offsets[index + 1]),
    isEvaluated: calledOffsets.has(offset + MODULE_PREFIX.length),
  }));
}

function listLibraries(modules) {
  return Object.keys(PATTERNS_BY_LIBRARY).filter((library) =>
    modules.some(({ source }) => PATTERNS_BY_LIBRARY[library].test(source)),
  );
}

test('start-up to Home evaluates no Firebase, chart, spreadsheet or CSV module', async ({ app, page }) => {
  await app.open({ sampleName: 'year' });
  await expect(app.getControl('Log activity')).toBeVisible();

  await page.coverage.startJSCoverage();
  await page.reload();
  await expect(app.getField(/^Hours: /)).toBeVisible();
  await expect(app.getField('Loading')).toHaveCount(0);
  const modules = (await page.coverage.stopJSCoverage()).flatMap(listModules);
  const evaluatedModules = modules.filter(({ isEvaluated }) => isEvaluated);

  expect(listLibraries(modules)).toEqual(Object.keys(PATTERNS_BY_LIBRARY));
  expect(evaluatedModules.some(({ source }) => source.includes('Log activity'))).toBe(true);
  expect(listLibraries(evaluatedModules)).toEqual([]);
});
