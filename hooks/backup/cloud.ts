import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

import { ServicesContext, usePlatform } from '@/hooks/core';
import type { Account } from '@/platform/backup';
import {
  deleteAccount,
  deleteBackup,
  getCloudBackup,
  type Installation,
  sendAccountRequest,
} from '@/services/backup';

// These hooks need no database, so the recovery screens can use them.

const USER_KEY = ['cloud', 'user'];
const RECORDS_KEY = ['cloud', 'records'];

/** Another device can change the account, so each visit to a Backup screen reads it again. */
const REMOTE_QUERY_OPTIONS = { gcTime: 0 };

export function useInstallation(): Installation {
  return { platform: usePlatform(), context: use(ServicesContext) };
}

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    // If the state is unknown, a request reports the missing connection itself.
    network.isOnline().then(setIsOnline, () => {});
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}

/** `data` is null when nobody is signed in, or the build has no Firebase settings. */
export function useAccountUser() {
  const { backup } = usePlatform();
  return useQuery({
    ...REMOTE_QUERY_OPTIONS,
    queryKey: USER_KEY,
    queryFn: () => backup && backup.account.getCurrentUser(),
  });
}

export function useBackupRecords(isOnline: boolean) {
  const platform = usePlatform();
  return useQuery({
    ...REMOTE_QUERY_OPTIONS,
    queryKey: RECORDS_KEY,
    queryFn: ({ signal }) => getCloudBackup(platform).store.list({ signal }),
    enabled: isOnline,
  });
}

/** Returns a function that reads the user and the list of backups again. */
export function useRefreshCloud(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['cloud'] });
}

function useRefreshUser(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: USER_KEY });
}

export function useAccountRequest() {
  const platform = usePlatform();
  const refreshUser = useRefreshUser();
  return (request: (account: Account) => Promise<unknown>) =>
    sendAccountRequest(platform, request).finally(refreshUser);
}

export function useDeleteAccount() {
  const installation = useInstallation();
  const refreshUser = useRefreshUser();
  return (password: string) => deleteAccount(installation, password).finally(refreshUser);
}

export function useDeleteBackup() {
  const installation = useInstallation();
  const refreshCloud = useRefreshCloud();
  return (fileHandle: string) => deleteBackup(installation, fileHandle).finally(refreshCloud);
}
