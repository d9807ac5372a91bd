import { ChoiceField, CoordinateFields, FormScreen, TextField, useEditorForm } from '@/components/form';
import { SectionTitle, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { WITNESS_POINT_KINDS, type WitnessPoint, witnessPointSchema } from '@/domain/witnessing';
import { useDeleteWitnessPoint, useSaveWitnessPoint } from '@/hooks/witnessing';

import { SlotFields } from './SlotFields';

export function WitnessPointForm({ point }: { point?: WitnessPoint }) {
  const saveWitnessPoint = useSaveWitnessPoint();
  const deleteWitnessPoint = useDeleteWitnessPoint();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: witnessPointSchema,
    defaultValues: point ?? { kind: 'place', name: '', placeText: '', lat: null, lng: null, slots: [] },
    async save(input) {
      await saveWitnessPoint(input, point?.id);
      showToast({ message: t('witnessing.editor.saved') });
    },
  });
  const { control, getValues } = editor;
  return (
    <FormScreen
      title={t(point ? 'witnessing.editor.editTitle' : 'witnessing.editor.newTitle')}
      editor={editor}
      deletion={
        point && {
          label: t('witnessing.editor.delete'),
          title: t('witnessing.editor.deleteTitle', { name: point.name }),
          message: t('witnessing.editor.deleteMessage'),
          run: () => deleteWitnessPoint(point.id),
        }
      }
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('witnessing.fields.kind')}
        options={WITNESS_POINT_KINDS.map((value) => ({ value, label: t(`witnessing.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('witnessing.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="placeText" label={t('witnessing.fields.placeText')} />
      <SectionTitle title={t('witnessing.slots.title')} />
      <SlotFields control={control} getValues={getValues} />
      <SectionTitle title={t('witnessing.fields.coordinates')} />
      <CoordinateFields control={control} />
    </FormScreen>
  );
}
