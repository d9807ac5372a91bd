// Saves each entry as "today" in its own time zone, then prints the months' minutes as read in every zone.
import { readFileSync } from 'node:fs';

import { createNodePlatform } from '@/dev/node';
import { resetTimeZone } from '@/domain/dates';
import { saveEntry } from '@/services/activity';
import { getToday } from '@/services/context';
import { getMonthReport } from '@/services/reports';
import { openStorage } from '@/services/storage';

async function printTotals({ rootDirectory, entries, timeZones, months }) {
  const { platform, device } = createNodePlatform(rootDirectory);
  const context = await openStorage(platform);
  for (const { date, time, minutes, timeZone } of entries) {
    process.env.TZ = timeZone;
    resetTimeZone();
    device.currentTime = new Date(`${date}T${time}`);
    await saveEntry(context, { date: getToday(context), minutes });
  }
  const totals = [];
  for (const timeZone of timeZones) {
    process.env.TZ = timeZone;
    totals.push(
      await Promise.all(months.map(async (month) => (await getMonthReport(context, month)).figures.minutes)),
    );
  }
  process.stdout.write(JSON.stringify(totals));
}

void printTotals(JSON.parse(readFileSync(0, 'utf8')));
