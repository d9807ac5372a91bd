import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Button,
  Card,
  Column,
  IconBadge,
  IconButton,
  ListCard,
  ListRow,
  Row,
  useActionRunner,
  useConfirm,
} from '@/components/ui';
import { t } from '@/constants/text';
import { getElapsedMs, type Timer, toEntryMinutes } from '@/domain/activity';
import { useDiscardTimer, usePauseTimer, useStartTimer, useTimer } from '@/hooks/activity';
import { useClockValue } from '@/hooks/core';

function ElapsedTime({ timer }: { timer: Timer }) {
  const seconds = useClockValue(
    (currentTime) => Math.floor(getElapsedMs(timer, currentTime.getTime()) / 1000),
    1000,
  );
  const formatPart = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return (
    <AppText
      variant="title"
      role="timer"
    >{`${Math.floor(seconds / 3600)}:${formatPart(seconds / 60)}:${formatPart(seconds)}`}</AppText>
  );
}

export function TimerCard() {
  const navigation = useNavigation();
  const timer = useTimer().data;
  const startTimer = useStartTimer();
  const pauseTimer = usePauseTimer();
  const discardTimer = useDiscardTimer();
  const runAction = useActionRunner();
  const confirm = useConfirm();

  async function openEntry() {
    const { date, accumulatedMs } = await pauseTimer();
    navigation.navigate('NewEntry', { date: date ?? undefined, timerMinutes: toEntryMinutes(accumulatedMs) });
  }

  async function confirmDiscard() {
    if (
      await confirm({
        title: t('activity.timer.discardTitle'),
        message: t('activity.timer.discardMessage'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      })
    )
      await discardTimer();
  }

  if (!timer?.date) {
    return (
      <ListCard>
        <ListRow
          icon="stopwatch"
          title={t('activity.timer.title')}
          subtitle={t('activity.timer.idle')}
          trailing={
            <IconButton
              variant="primary"
              icon="play"
              label={t('activity.timer.startLabel')}
              onPress={() => runAction(startTimer)}
            />
          }
        />
      </ListCard>
    );
  }
  const isRunning = timer.resumedAtMs !== null;
  return (
    <Card>
      <Row>
        <IconBadge name="stopwatch" tone={isRunning ? 'success' : 'warning'} />
        <Column gap="none" isFlexible>
          <AppText variant="caption" color="secondaryText">
            {t(isRunning ? 'activity.timer.running' : 'activity.timer.paused')}
          </AppText>
          <ElapsedTime timer={timer} />
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('activity.timer.discard')}
          onPress={() => runAction(confirmDiscard)}
        />
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'activity.timer.pause' : 'activity.timer.resume')}
          onPress={() => runAction(isRunning ? pauseTimer : startTimer)}
          isFlexible
        />
        <Button
          icon="stop"
          label={t('activity.timer.stop')}
          onPress={() => runAction(openEntry)}
          isFlexible
        />
      </Row>
    </Card>
  );
}
