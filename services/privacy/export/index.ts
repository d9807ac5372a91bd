import { t } from '@/constants/text';
import { selectAllRecords } from '@/db/privacy';
import { getToday, type ServiceContext } from '@/services/context';
import { buildWorkbook } from '@/services/documents/workbook';
import { confirmIdentity } from '@/services/lock';
import { shareFile } from '@/services/sharing';

import { buildActivityWorksheets, buildReportWorksheets } from './activity';
import { buildBibleWorksheets } from './bible';
import { buildCongregationWorksheets } from './congregation';
import { buildGoalWorksheets } from './goals';
import { buildSettingsWorksheet } from './settings';
import { buildTerritoryWorksheet, buildWitnessingWorksheets } from './territories';
import { buildWorksheet } from './worksheet';

/** Shares all records as a workbook. Resolves to false, with nothing read, if the lock's prompt does not succeed. */
export async function exportRecords(context: ServiceContext): Promise<boolean> {
  const { database, platform } = context;
  if (!(await confirmIdentity(platform, t('privacy.export.prompt')))) return false;

  const records = await database.transaction().execute(selectAllRecords);
  const worksheets = [
    ...buildActivityWorksheets(records),
    ...buildReportWorksheets(records),
    ...buildBibleWorksheets(records),
    ...buildGoalWorksheets(records),
    buildTerritoryWorksheet(records),
    ...buildWitnessingWorksheets(records),
    ...buildCongregationWorksheets(records),
    buildSettingsWorksheet(records),
  ].filter(({ rows }) => rows.length > 0);
  const contents = buildWorksheet('contents', worksheets, ({ name, rows }) => ({
    sheet: name,
    rowCount: rows.length,
  }));
  await shareFile(platform, {
    baseName: t('privacy.export.fileName', { date: getToday(context) }),
    extension: 'xlsx',
    bytes: await buildWorkbook([contents, ...worksheets]),
  });
  return true;
}
