import { useState } from 'react';

import { PasteField } from '@/components/form/PasteField';
import { Banner, Button, ListCard, ListRow, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, type Month } from '@/domain/dates';
import { getErrorMessage } from '@/services/errors';

interface ChatTextFormProps {
  month: Month;
  text: string;
  onTextChange(text: string): void;
  /** An error that this throws is shown beside the field. */
  onPreview(): void;
}

export function ChatTextForm({ month, text, onTextChange, onPreview }: ChatTextFormProps) {
  const [rejection, setRejection] = useState<{ text: string; message: string } | null>(null);

  function previewText() {
    try {
      onPreview();
    } catch (error) {
      setRejection({ text, message: getErrorMessage(error) });
    }
  }

  return (
    <Screen
      title={t('chatReports.title')}
      footer={<Button icon="eye" label={t('chatReports.preview')} onPress={previewText} />}
    >
      <ListCard>
        <ListRow
          icon="chatbubbles"
          title={t('chatReports.intro.title')}
          subtitle={t('chatReports.intro.message')}
        />
      </ListCard>
      <PasteField
        label={t('chatReports.label')}
        placeholder={t('chatReports.example', { month: formatMonth(month, 'monthNameShort') })}
        errorMessage={rejection?.text === text ? rejection.message : undefined}
        value={text}
        onChange={onTextChange}
      />
      <Banner icon="lock-closed" message={t('chatReports.privacy')} />
    </Screen>
  );
}
