import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { ChoiceField, DateTimeField, TextField } from '@/components/form';
import { AppText, Button, Card, IconButton, Row, useDoubleTapGuard } from '@/components/ui';
import { t } from '@/constants/text';
import { formatWeekday } from '@/domain/dates';
import { MAX_SLOT_COUNT, suggestNextSlot, type WitnessPointInput } from '@/domain/witnessing';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function SlotFields({
  control,
  getValues,
}: Pick<UseFormReturn<WitnessPointInput>, 'control' | 'getValues'>) {
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });
  const weekdayOptions = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'weekdayShort') }));
  const { isGuardActive, activateGuard } = useDoubleTapGuard();

  function removeSlot(slotIndex: number) {
    activateGuard();
    remove(slotIndex);
  }

  return (
    <>
      {fields.map(({ id }, slotIndex) => {
        const position = slotIndex + 1;
        const title = t('witnessing.slots.numbered', { position });
        return (
          <Card key={id} role="group" aria-label={title}>
            <Row>
              <AppText variant="strong" isFlexible>
                {title}
              </AppText>
              <IconButton
                icon="trash-outline"
                label={t('witnessing.slots.remove', { position })}
                isDisabled={isGuardActive}
                onPress={() => removeSlot(slotIndex)}
              />
            </Row>
            <ChoiceField
              control={control}
              name={`slots.${slotIndex}.weekday`}
              layout="chips"
              label={t('witnessing.slots.weekday')}
              options={weekdayOptions}
            />
            {(['startTime', 'endTime'] as const).map((name) => (
              <DateTimeField
                key={name}
                control={control}
                name={`slots.${slotIndex}.${name}`}
                mode="time"
                label={t(`witnessing.slots.${name}`)}
              />
            ))}
            <TextField
              control={control}
              name={`slots.${slotIndex}.assignee`}
              label={t('witnessing.slots.assignee')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          </Card>
        );
      })}
      {fields.length < MAX_SLOT_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('witnessing.slots.add')}
          onPress={() => append(suggestNextSlot(getValues('slots')?.at(-1)), { shouldFocus: false })}
        />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('witnessing.slots.limit', { max: MAX_SLOT_COUNT })}
        </AppText>
      )}
    </>
  );
}
