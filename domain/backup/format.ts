import { t } from '@/constants/text';
import { type Day, formatAppointment, formatNumber, toLocalDateTime } from '@/domain/dates';

/** `createdAt` is an ISO 8601 instant. */
export function formatBackupTime(createdAt: string, currentDate: Day): string {
  return formatAppointment(toLocalDateTime(new Date(createdAt)), currentDate);
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1_000_000
    ? t('backup.size.kilobytes', { size: formatNumber(Math.ceil(byteCount / 1000)) })
    : t('backup.size.megabytes', { size: formatNumber(byteCount / 1_000_000) });
}
