import { useServiceQuery, useToday } from '@/hooks/core';
import { getBackupStatus } from '@/services/backup/status';

export function useBackupStatus() {
  const today = useToday();
  return useServiceQuery({
    queryKey: ['backupStatus', today],
    topics: ['backup', 'entries', 'visits'],
    read: (context) => getBackupStatus(context, today),
  });
}
