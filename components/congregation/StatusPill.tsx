import { Pill } from '@/components/ui';
import { t } from '@/constants/text';

const STATUS_STYLES = {
  regular: { tone: 'success', icon: 'checkmark-circle' },
  irregular: { tone: 'warning', icon: 'time' },
  inactive: { tone: 'danger', icon: 'pause-circle' },
  archived: { tone: 'accent', icon: 'archive' },
} as const;

export function StatusPill({ status }: { status: keyof typeof STATUS_STYLES }) {
  return <Pill label={t(`congregation.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
