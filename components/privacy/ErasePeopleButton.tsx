import { useState } from 'react';

import { Button, useActionRunner, useConfirm, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import type { StalePerson } from '@/db/privacy';
import type { StaleMonthCount } from '@/domain/privacy';
import { useEraseStalePeople } from '@/hooks/privacy';

export function ErasePeopleButton({
  monthCount,
  people,
}: {
  monthCount: StaleMonthCount;
  people: StalePerson[];
}) {
  const [isErasing, setIsErasing] = useState(false);
  const eraseStalePeople = useEraseStalePeople();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const runAction = useActionRunner();

  async function requestErasure() {
    const isConfirmed = await confirm({
      title: t('privacy.stale.confirmTitle', { count: people.length, name: people[0].label }),
      message: t('privacy.stale.confirmMessage'),
      confirmLabel: t('privacy.stale.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsErasing(true);
    const returnVisitIds = people.map((person) => person.id);
    const erasedCount = await eraseStalePeople(monthCount, returnVisitIds).finally(() => setIsErasing(false));
    showToast({ message: t('privacy.stale.erased', { count: erasedCount }) });
  }

  return (
    <Button
      variant="danger"
      icon="trash"
      label={t('privacy.stale.erase', { count: people.length })}
      isDisabled={people.length === 0}
      isBusy={isErasing}
      onPress={() => runAction(requestErasure)}
    />
  );
}
