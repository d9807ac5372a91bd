import { useState } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { RosterPreview } from '@/components/roster/RosterPreview';
import { RosterSourceForm } from '@/components/roster/RosterSourceForm';
import { RecordScreen, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import type { ParsedRoster } from '@/domain/roster';
import { useMembers } from '@/hooks/congregation';
import { usePickRosterFile } from '@/hooks/roster';
import { parseRosterText } from '@/services/roster';

export function RosterImportScreen() {
  const membersQuery = useMembers();
  const pickRosterFile = usePickRosterFile();
  const runAction = useActionRunner();
  const [text, setText] = useState('');
  const [source, setSource] = useState<{ fileName?: string; roster: ParsedRoster } | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);
  const close = useDiscardGuard(text.trim() !== '' || source?.roster.validationErrors.length === 0);

  async function chooseFile() {
    setSource(null);
    setIsReadingFile(true);
    try {
      setSource(await pickRosterFile());
    } finally {
      setIsReadingFile(false);
    }
  }

  if (!source)
    return (
      <RosterSourceForm
        text={text}
        isReadingFile={isReadingFile}
        onTextChange={setText}
        onPreviewText={() => setSource({ roster: parseRosterText(text) })}
        onChooseFile={() => runAction(chooseFile)}
      />
    );
  return (
    <RecordScreen title={t('roster.title')} query={membersQuery}>
      {(storedMembers) => (
        <RosterPreview
          sourceName={source.fileName ?? t('roster.paste.source')}
          roster={source.roster}
          storedMembers={storedMembers}
          retryAction={
            source.fileName
              ? { label: t('roster.file.chooseAgain'), onPress: () => runAction(chooseFile) }
              : { label: t('roster.paste.edit'), onPress: () => setSource(null) }
          }
          onChangeSource={() => setSource(null)}
          onDone={close}
        />
      )}
    </RecordScreen>
  );
}
