// Saves the records in the first time zone, then prints the scheduled instants after a return to the
// foreground in each zone.
import { readFileSync } from 'node:fs';

import { createNodePlatform } from '@/dev/node';
import { saveAssignment } from '@/services/assignments';
import { addMembers } from '@/services/congregation';
import { startReminderScheduler } from '@/services/reminders';
import { completeOnboarding } from '@/services/settings';
import { openStorage } from '@/services/storage';
import { saveReturnVisit } from '@/services/visits';

async function printInstants({ rootDirectory, timeZones, returnVisitsById, assignmentsById }) {
  process.env.TZ = timeZones[0];
  const { platform, device } = createNodePlatform(rootDirectory);
  device.currentTime = new Date('2027-03-01T12:00');
  const context = await openStorage(platform);
  const modules = ['activity', 'congregation'];
  await completeOnboarding(context, { mode: 'advanced', modules, role: 'publisher' });
  const [memberId] = await addMembers(context, [{ displayName: 'Mei Chen' }]);
  for (const [id, input] of Object.entries(returnVisitsById))
    await saveReturnVisit(context, { label: 'Ana Reis', ...input }, id);
  for (const [id, input] of Object.entries(assignmentsById))
    await saveAssignment(context, { title: 'Talk', memberId, ...input }, id);

  const stopScheduler = startReminderScheduler(context, (error) => {
    throw error;
  });
  const instantsByZone = {};
  for (const timeZone of timeZones) {
    process.env.TZ = timeZone;
    device.appState.emit('active');
    await new Promise(setImmediate);
    instantsByZone[timeZone] = Object.fromEntries(
      [...device.scheduledNotifications].map(([id, { triggerTimeMs }]) => [id, triggerTimeMs]),
    );
  }
  stopScheduler();
  process.stdout.write(JSON.stringify(instantsByZone));
}

void printInstants(JSON.parse(readFileSync(0, 'utf8')));
