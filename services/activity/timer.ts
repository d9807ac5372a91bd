import { timerStore } from '@/db/activity';
import { getElapsedMs, IDLE_TIMER, type Timer } from '@/domain/activity';
import { commitChange, getToday, type ServiceContext } from '@/services/context';

function changeTimer(
  context: ServiceContext,
  getNextTimer: (timer: Timer, currentTimeMs: number) => Timer,
): Promise<Timer> {
  return commitChange(context, ['timer'], async (transaction) => {
    const timer = getNextTimer(
      await timerStore.read(transaction),
      context.platform.clock.getCurrentTime().getTime(),
    );
    await timerStore.update(transaction, timer);
    return timer;
  });
}

export function getTimer({ database }: ServiceContext): Promise<Timer> {
  return timerStore.read(database);
}

/** Starts the timer, or resumes a paused one. */
export function startTimer(context: ServiceContext): Promise<Timer> {
  return changeTimer(context, (timer, currentTimeMs) => ({
    ...timer,
    date: timer.date ?? getToday(context),
    resumedAtMs: timer.resumedAtMs ?? currentTimeMs,
  }));
}

/** The elapsed time is kept until an entry is saved from it or it is discarded. */
export function pauseTimer(context: ServiceContext): Promise<Timer> {
  return changeTimer(context, (timer, currentTimeMs) => ({
    ...timer,
    resumedAtMs: null,
    accumulatedMs: getElapsedMs(timer, currentTimeMs),
  }));
}

export function discardTimer(context: ServiceContext): Promise<Timer> {
  return changeTimer(context, () => IDLE_TIMER);
}
