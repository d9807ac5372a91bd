import type { PropsWithChildren } from 'react';

import { Banner, Button, IconButton, Screen, useActionRunner, useConfirm } from '@/components/ui';
import { t } from '@/constants/text';

import type { EditorState } from './useEditorForm';

interface Deletion {
  /** The button's label, such as "Delete entry". */
  label: string;
  /** The dialog's question and its explanation. */
  title: string;
  message: string;
  run(): Promise<unknown>;
}

/** A header button that asks before it deletes. */
export function DeleteButton({ label, title, message, run, onDeleted }: Deletion & { onDeleted(): void }) {
  const confirm = useConfirm();
  const runAction = useActionRunner();

  async function confirmDeletion() {
    if (!(await confirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    await run();
    onDeleted();
  }

  return (
    <IconButton
      variant="header"
      icon="trash-outline"
      label={label}
      onPress={() => runAction(confirmDeletion)}
    />
  );
}

interface FormScreenProps {
  title: string;
  editor: EditorState;
  submitLabel?: string;
  deletion?: Deletion;
}

export function FormScreen({
  title,
  editor,
  submitLabel = t('common.save'),
  deletion,
  children,
}: PropsWithChildren<FormScreenProps>) {
  return (
    <Screen
      title={title}
      headerActions={deletion && <DeleteButton {...deletion} onDeleted={editor.close} />}
      footer={
        <>
          {editor.errorMessage ? <Banner tone="danger" message={editor.errorMessage} /> : null}
          <Button label={submitLabel} icon="checkmark" isBusy={editor.isSaving} onPress={editor.submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
