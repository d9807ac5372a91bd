import type { Database } from '@/db/schema';
import { fulfilledAppointmentStore, selectReturnVisit, updateNextVisit } from '@/db/visits';
import { isAppointmentFulfilled, type Visit } from '@/domain/visits';

const MAX_FULFILLED_APPOINTMENT_COUNT = 100;

type VisitState = Pick<Visit, 'date' | 'outcome'>;

/**
 * Clears the appointment that a visit has come to fulfil, or restores the one that it no longer fulfils.
 * Call it after the write. `previous` is absent for a new visit, and `current` for a deleted one.
 */
export async function reconcileNextVisit(
  transaction: Database,
  returnVisitId: string,
  { previous, current }: { previous?: VisitState; current?: VisitState },
): Promise<void> {
  const { nextVisitAt, lastVisitDate } = (await selectReturnVisit(transaction, returnVisitId))!;
  if (nextVisitAt) {
    // An appointment that `previous` already fulfilled was made after that visit, for the same day.
    if (!isAppointmentFulfilled(nextVisitAt, current) || isAppointmentFulfilled(nextVisitAt, previous))
      return;
    const { appointments } = await fulfilledAppointmentStore.read(transaction);
    await fulfilledAppointmentStore.update(transaction, {
      appointments: [{ returnVisitId, nextVisitAt }, ...appointments].slice(
        0,
        MAX_FULFILLED_APPOINTMENT_COUNT,
      ),
    });
    await updateNextVisit(transaction, returnVisitId, null);
  } else if (previous) {
    const { appointments } = await fulfilledAppointmentStore.read(transaction);
    const appointment = appointments.find((item) => item.returnVisitId === returnVisitId)?.nextVisitAt;
    const lastVisit = lastVisitDate ? ({ date: lastVisitDate, outcome: 'visited' } as const) : undefined;
    if (
      appointment &&
      isAppointmentFulfilled(appointment, previous) &&
      !isAppointmentFulfilled(appointment, lastVisit)
    )
      await updateNextVisit(transaction, returnVisitId, appointment);
  }
}

export async function eraseFulfilledAppointments(
  transaction: Database,
  returnVisitIds: string[],
): Promise<void> {
  const { appointments } = await fulfilledAppointmentStore.read(transaction);
  await fulfilledAppointmentStore.update(transaction, {
    appointments: appointments.filter(({ returnVisitId }) => !returnVisitIds.includes(returnVisitId)),
  });
}
