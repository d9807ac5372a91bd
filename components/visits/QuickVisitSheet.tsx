import { useNavigation } from '@react-navigation/native';

import { Button, Sheet, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import type { ReturnVisit, Visit } from '@/domain/visits';
import { usePlatform, useToday } from '@/hooks/core';
import { useSaveVisit, useUndoVisit } from '@/hooks/visits';

export function QuickVisitSheet({ person, onClose }: { person: ReturnVisit; onClose(): void }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const today = useToday();
  const saveVisit = useSaveVisit();
  const undoVisit = useUndoVisit();
  const runAction = useActionRunner();
  const showToast = useShowToast();

  async function recordVisit(outcome: Visit['outcome']) {
    const visitId = await saveVisit(person.id, { date: today, outcome });
    haptics.playFeedback('success');
    onClose();
    showToast({ message: t(`visits.record.${outcome}`), undo: () => undoVisit(visitId, person) });
  }

  function openVisitForm() {
    onClose();
    navigation.navigate('NewVisit', { returnVisitId: person.id });
  }

  return (
    <Sheet title={person.label} onClose={onClose}>
      <Button
        icon="checkmark"
        label={t('visits.outcomes.visited')}
        onPress={() => runAction(() => recordVisit('visited'))}
      />
      <Button
        variant="secondary"
        icon="home-outline"
        label={t('visits.outcomes.not_at_home')}
        onPress={() => runAction(() => recordVisit('not_at_home'))}
      />
      <Button
        variant="plain"
        icon="create-outline"
        label={t('visits.record.withDetails')}
        onPress={openVisitForm}
      />
    </Sheet>
  );
}
