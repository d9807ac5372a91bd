import { type IconName, Pill } from '@/components/ui';
import { t } from '@/constants/text';
import type { Tone } from '@/constants/theme';
import type { TerritoryStatus } from '@/domain/territories';

const APPEARANCES: Record<TerritoryStatus, { tone: Tone; icon: IconName }> = {
  available: { tone: 'accent', icon: 'file-tray' },
  checked_out: { tone: 'warning', icon: 'walk' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
};

export function TerritoryStatusPill({ status }: { status: TerritoryStatus }) {
  return <Pill {...APPEARANCES[status]} label={t(`territories.statuses.${status}`)} />;
}
