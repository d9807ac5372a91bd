import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  QueryView,
  Row,
  SectionTitle,
  useActionRunner,
} from '@/components/ui';
import { t } from '@/constants/text';
import { useAccountRequest, useAccountUser, useIsOnline } from '@/hooks/backup';
import { usePlatform } from '@/hooks/core';

import { BackupList } from './BackupList';
import { OfflineBanner } from './OfflineBanner';

function SignInCard({ isOnline, isRestoreOnly }: { isOnline: boolean; isRestoreOnly: boolean }) {
  const navigation = useNavigation();
  return (
    <Card>
      <AppText color="secondaryText">
        {t(isRestoreOnly ? 'backup.account.restoreInvitation' : 'backup.account.invitation')}
      </AppText>
      <Column gap="sm">
        <Button
          label={t('backup.account.signIn')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SignIn')}
        />
        {!isRestoreOnly && (
          <Button
            variant="secondary"
            label={t('backup.account.create')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('CreateAccount')}
          />
        )}
      </Column>
    </Card>
  );
}

function AccountActions({ isOnline }: { isOnline: boolean }) {
  const navigation = useNavigation();
  const sendRequest = useAccountRequest();
  const runAction = useActionRunner();
  return (
    <Row gap="sm" align="stretch">
      <Button
        isFlexible
        variant="plain"
        label={t('backup.account.signOut')}
        isDisabled={!isOnline}
        onPress={() => runAction(() => sendRequest((account) => account.signOut()))}
      />
      <Button
        isFlexible
        variant="plain"
        label={t('backup.account.delete')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Row>
  );
}

/** With `isRestoreOnly`, it does not offer a new account, which would have nothing to restore. */
export function AccountSection({ isRestoreOnly = false }: { isRestoreOnly?: boolean }) {
  const hasCloudBackup = usePlatform().backup !== null;
  const isOnline = useIsOnline();
  const userQuery = useAccountUser();
  if (!hasCloudBackup) return <Banner icon="cloud-offline" message={t('backup.account.unavailable')} />;
  return (
    <>
      <SectionTitle title={t('backup.account.section')} />
      {!isOnline && <OfflineBanner />}
      <QueryView query={userQuery}>
        {(user) =>
          user ? (
            <>
              <BackupList email={user.email} isOnline={isOnline} />
              <AccountActions isOnline={isOnline} />
            </>
          ) : (
            <SignInCard isOnline={isOnline} isRestoreOnly={isRestoreOnly} />
          )
        }
      </QueryView>
    </>
  );
}
