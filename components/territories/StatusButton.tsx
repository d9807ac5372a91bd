import { useState } from 'react';

import {
  Button,
  ListCard,
  ListRow,
  Sheet,
  useActionRunner,
  useDoubleTapGuard,
  useShowToast,
} from '@/components/ui';
import { t } from '@/constants/text';
import type { Territory, TerritoryStatus } from '@/domain/territories';
import { useChangeTerritoryStatus, useRestoreTerritoryProgress } from '@/hooks/territories';

const CHECK_IN_OPTIONS = [
  { status: 'completed', icon: 'checkmark', tone: 'success' },
  { status: 'available', icon: 'file-tray', tone: 'accent' },
] as const;

/** Checks the territory out, or in when it is out. */
export function StatusButton({ territory }: { territory: Territory }) {
  const changeTerritoryStatus = useChangeTerritoryStatus();
  const restoreTerritoryProgress = useRestoreTerritoryProgress();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet's last option is directly over "Check out", which overwrites both dates.
  const { isGuardActive, activateGuard } = useDoubleTapGuard();

  function changeStatus(status: TerritoryStatus) {
    setIsSheetOpen(false);
    activateGuard();
    return runAction(async () => {
      await changeTerritoryStatus(territory.id, status);
      showToast({
        message: t(`territories.statusChanged.${status}`),
        undo: () => restoreTerritoryProgress(territory.id, territory),
      });
    });
  }

  if (territory.status !== 'checked_out')
    return (
      <Button
        icon="log-out-outline"
        label={t('territories.checkOut')}
        isDisabled={isGuardActive}
        onPress={() => changeStatus('checked_out')}
      />
    );
  return (
    <>
      <Button
        icon="log-in-outline"
        label={t('territories.checkIn.label')}
        isDisabled={isGuardActive}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('territories.checkIn.title')} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {CHECK_IN_OPTIONS.map(({ status, icon, tone }) => (
              <ListRow
                key={status}
                icon={icon}
                tone={tone}
                title={t(`territories.checkIn.${status}.title`)}
                subtitle={t(`territories.checkIn.${status}.hint`)}
                onPress={() => changeStatus(status)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
