import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { TextField } from '@/components/form';
import { type AppTextInputProps, ListCard, SwitchRow } from '@/components/ui';

interface SecretFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fields: (AppTextInputProps & { name: Path<Values>; hint?: string })[];
  revealLabel: string;
}

/** Masked inputs, and one switch that reveals them. */
export function SecretFields<Values extends FieldValues>({
  control,
  fields,
  revealLabel,
}: SecretFieldsProps<Values>) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      {fields.map((field) => (
        <TextField
          key={field.name}
          control={control}
          secureTextEntry={!isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          {...field}
        />
      ))}
      <ListCard>
        <SwitchRow title={revealLabel} value={isRevealed} onChange={setIsRevealed} />
      </ListCard>
    </>
  );
}
