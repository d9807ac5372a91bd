import { CoordinateFields, FormScreen, SwitchField, TextField, useEditorForm } from '@/components/form';
import { useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { type ReturnVisit, returnVisitSchema, toNextVisitFields } from '@/domain/visits';
import { useSaveReturnVisit } from '@/hooks/visits';

import { NextVisitFields } from './NextVisitFields';

const EMPTY_VALUES = {
  description: '',
  addressText: '',
  topic: '',
  isStudy: false,
  lat: null,
  lng: null,
};

interface ReturnVisitFormProps {
  person?: ReturnVisit;
  returnVisitId?: string;
  initialLabel?: string;
}

export function ReturnVisitForm({
  person,
  returnVisitId = person?.id,
  initialLabel = '',
}: ReturnVisitFormProps) {
  const saveReturnVisit = useSaveReturnVisit();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: returnVisitSchema,
    defaultValues: {
      label: initialLabel,
      ...(person ?? EMPTY_VALUES),
      ...toNextVisitFields(person?.nextVisitAt ?? null),
    },
    async save(input) {
      await saveReturnVisit(input, returnVisitId);
      showToast({ message: t('visits.editor.saved') });
    },
  });
  const { control } = editor;
  return (
    <FormScreen title={t(person ? 'visits.editor.editTitle' : 'visits.editor.newTitle')} editor={editor}>
      <TextField
        control={control}
        name="label"
        label={t('visits.fields.label')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!person}
      />
      <TextField
        control={control}
        name="addressText"
        label={t('visits.fields.addressText')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="topic" label={t('visits.fields.topic')} />
      <SwitchField
        control={control}
        name="isStudy"
        label={t('visits.study')}
        hint={t('visits.fields.isStudyHint')}
      />
      <NextVisitFields control={control} dateName="nextVisitDate" timeName="nextVisitTime" />
      <TextField control={control} name="description" label={t('visits.fields.description')} multiline />
      <CoordinateFields control={control} />
    </FormScreen>
  );
}
