import { useNavigation } from '@react-navigation/native';

import { ExportRow } from '@/components/privacy/ExportRow';
import { OutgoingData } from '@/components/privacy/OutgoingData';
import { StoredRecords } from '@/components/privacy/StoredRecords';
import {
  AppText,
  HeroCard,
  Icon,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { t } from '@/constants/text';
import { useRecordCounts } from '@/hooks/privacy';
import { calculateSum } from '@/utils/calculateSum';

export function PrivacyScreen() {
  const navigation = useNavigation();
  const countsQuery = useRecordCounts();
  return (
    <Screen title={t('privacy.title')}>
      <QueryView query={countsQuery}>
        {(recordCounts) => (
          <>
            <HeroCard>
              <Row>
                <Icon name="shield-checkmark" size={44} color="gold" />
                <AppText variant="heading" color="onHeader" isFlexible>
                  {t('privacy.summary.title', {
                    count: calculateSum(recordCounts.map(({ recordCount }) => recordCount)),
                  })}
                </AppText>
              </Row>
              <AppText color="onHeaderSecondary">{t('privacy.summary.message')}</AppText>
            </HeroCard>
            <ListCard>
              <ExportRow />
              <ListRow
                icon="person-remove"
                title={t('privacy.stale.title')}
                subtitle={t('privacy.stale.hint')}
                onPress={() => navigation.navigate('StalePeople')}
              />
            </ListCard>
            <SectionTitle title={t('privacy.stored.title')} />
            <StoredRecords recordCounts={recordCounts} />
            <SectionTitle title={t('privacy.outgoing.title')} />
            <OutgoingData />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
