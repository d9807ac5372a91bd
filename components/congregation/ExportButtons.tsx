import { useState } from 'react';

import { Button, Row, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import type { ExportFormat } from '@/services/congregation/documents';

const FORMAT_ICONS = { pdf: 'document-text', xlsx: 'grid' } as const;

interface ExportButtonsProps {
  variant?: 'primary' | 'secondary';
  onExport(format: ExportFormat): Promise<void>;
}

export function ExportButtons({ variant = 'secondary', onExport }: ExportButtonsProps) {
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const runAction = useActionRunner();

  function exportFile(format: ExportFormat) {
    setPendingFormat(format);
    return onExport(format).finally(() => setPendingFormat(null));
  }

  return (
    <Row gap="sm" align="stretch">
      {(['pdf', 'xlsx'] as const).map((format) => {
        const label = t(`congregation.exports.formats.${format}`);
        return (
          <Button
            key={format}
            variant={variant}
            icon={FORMAT_ICONS[format]}
            label={label}
            accessibilityLabel={t('congregation.exports.formatLabel', { format: label })}
            isBusy={format === pendingFormat}
            onPress={() => runAction(() => exportFile(format))}
            isFlexible
          />
        );
      })}
    </Row>
  );
}
