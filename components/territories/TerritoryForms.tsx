import { useMemo, useState } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceField, DateTimeField, FormScreen, TextField, useEditorForm } from '@/components/form';
import { SectionTitle, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import {
  createTerritorySchema,
  type Territory,
  TERRITORY_DATE_FIELDS,
  TERRITORY_STATUSES,
  type TerritoryInput,
} from '@/domain/territories';
import { usePlatform, useToday } from '@/hooks/core';
import { useCreateTerritory, useSaveTerritory } from '@/hooks/territories';
import type { EncodedPhoto } from '@/platform/pickers';
import { toDataUri } from '@/services/territories';

import { MapImage } from './MapImage';
import { MapSection } from './MapSection';

function TextFields({ control }: { control: Control<TerritoryInput> }) {
  return (
    <>
      <TextField
        control={control}
        name="number"
        label={t('territories.fields.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label={t('territories.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="notes" label={t('territories.fields.notes')} multiline />
    </>
  );
}

function UnsavedMap({ map, mapIndex }: { map: EncodedPhoto; mapIndex: number }) {
  const platform = usePlatform();
  const uri = useMemo(() => toDataUri(platform, map), [platform, map]);
  return <MapImage uri={uri} label={t('territories.maps.numbered', { position: mapIndex + 1 })} />;
}

/** The chosen maps stay in memory until Save, so a discarded form leaves no file. */
export function NewTerritoryForm() {
  const createTerritory = useCreateTerritory();
  const showToast = useShowToast();
  const [maps, setMaps] = useState<EncodedPhoto[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const editor = useEditorForm({
    schema: createTerritorySchema(useToday()),
    defaultValues: { number: '', name: '', notes: '' },
    hasExternalChanges: isPicking || maps.length > 0,
    async save(input) {
      await createTerritory(input, maps);
      showToast({ message: t('territories.editor.saved') });
    },
  });
  return (
    // Saving while photos are being encoded would leave them out.
    <FormScreen
      title={t('territories.editor.newTitle')}
      editor={{ ...editor, isSaving: editor.isSaving || isPicking }}
    >
      <TextFields control={editor.control} />
      <MapSection
        maps={maps}
        renderMap={(map, mapIndex) => <UnsavedMap map={map} mapIndex={mapIndex} />}
        onAttach={(pickedMaps) => setMaps([...maps, ...pickedMaps])}
        onRemove={(removedMap) => setMaps(maps.filter((map) => map !== removedMap))}
        onBusyChange={setIsPicking}
      />
    </FormScreen>
  );
}

export function EditTerritoryForm({ territory }: { territory: Territory }) {
  const saveTerritory = useSaveTerritory();
  const showToast = useShowToast();
  const today = useToday();
  const editor = useEditorForm({
    schema: createTerritorySchema(today),
    defaultValues: territory,
    async save(input) {
      await saveTerritory(input, territory.id);
      showToast({ message: t('territories.editor.saved') });
    },
  });
  const { control } = editor;
  return (
    <FormScreen title={t('territories.editor.editTitle')} editor={editor}>
      <TextFields control={control} />
      <SectionTitle title={t('territories.editor.progress')} />
      <ChoiceField
        control={control}
        name="status"
        layout="chips"
        label={t('territories.fields.status')}
        options={TERRITORY_STATUSES.map((value) => ({ value, label: t(`territories.statuses.${value}`) }))}
      />
      {TERRITORY_DATE_FIELDS.map((name) => (
        <DateTimeField
          key={name}
          control={control}
          name={name}
          mode="date"
          label={t(`territories.fields.${name}`)}
          maximumDate={today}
          isClearable
        />
      ))}
    </FormScreen>
  );
}
