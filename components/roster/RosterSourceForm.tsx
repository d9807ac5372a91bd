import { useState } from 'react';

import { PasteField } from '@/components/form/PasteField';
import { AppText, Banner, Button, Card, Column, IconBadge, Row, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';

interface RosterSourceFormProps {
  text: string;
  isReadingFile: boolean;
  onTextChange(text: string): void;
  onPreviewText(): void;
  onChooseFile(): unknown;
}

export function RosterSourceForm({
  text,
  isReadingFile,
  onTextChange,
  onPreviewText,
  onChooseFile,
}: RosterSourceFormProps) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === '';
  return (
    <Screen
      title={t('roster.title')}
      footer={
        <Button
          icon="eye"
          label={t('roster.preview')}
          variant={isEmpty ? 'secondary' : 'primary'}
          onPress={isEmpty ? () => setIsSubmitted(true) : onPreviewText}
        />
      }
    >
      <Card>
        <Row align="flex-start">
          <IconBadge name="grid" />
          <Column gap="none" isFlexible>
            <AppText variant="strong">{t('roster.file.title')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('roster.file.hint')}
            </AppText>
          </Column>
        </Row>
        <Button
          icon="folder-open"
          label={t('roster.file.choose')}
          variant={isEmpty ? 'primary' : 'secondary'}
          isBusy={isReadingFile}
          onPress={onChooseFile}
        />
      </Card>
      <SectionTitle title={t('roster.paste.title')} />
      <PasteField
        label={t('roster.paste.label')}
        hint={t('roster.paste.hint')}
        placeholder={t('roster.paste.example')}
        errorMessage={isSubmitted && isEmpty ? t('roster.paste.empty') : undefined}
        value={text}
        onChange={onTextChange}
      />
      <Banner icon="lock-closed" message={t('roster.privacy')} />
    </Screen>
  );
}
