import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { DeleteButton } from '@/components/form';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import {
  AppText,
  Button,
  ListCard,
  ListRow,
  RecordScreen,
  Screen,
  SectionTitle,
  VirtualList,
} from '@/components/ui';
import { ReturnVisitCard } from '@/components/visits/ReturnVisitCard';
import { t } from '@/constants/text';
import { formatRelativeDay } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useEraseReturnVisits, useReturnVisit, useVisitHistory } from '@/hooks/visits';
import { joinDetails } from '@/utils/text';

export function ReturnVisitDetailScreen({ route }: RouteProps<'ReturnVisitDetail'>) {
  const { returnVisitId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const historyQuery = useVisitHistory(returnVisitId);
  const eraseReturnVisits = useEraseReturnVisits();
  const title = t('visits.detail.title');

  return (
    <RecordScreen title={title} query={useReturnVisit(returnVisitId)}>
      {(person) => (
        <Screen
          title={title}
          isScrollable={false}
          headerActions={
            <DeleteButton
              label={t('visits.detail.delete')}
              title={t('visits.detail.deleteTitle', { name: person.label })}
              message={t('visits.detail.deleteMessage')}
              run={() => eraseReturnVisits([returnVisitId])}
              onDeleted={navigation.goBack}
            />
          }
          footer={
            <Button
              icon="checkmark"
              label={t('visits.record.label')}
              onPress={() => navigation.navigate('NewVisit', { returnVisitId })}
            />
          }
        >
          <VirtualList
            query={historyQuery}
            header={
              <>
                <NotificationPermissionBanner />
                <ReturnVisitCard person={person} />
                <SectionTitle title={t('visits.detail.history')} />
              </>
            }
            keyExtractor={(visit) => visit.id}
            renderItem={({ item: visit }) => {
              const wasHome = visit.outcome === 'visited';
              return (
                <ListCard>
                  <ListRow
                    icon={wasHome ? 'checkmark' : 'home-outline'}
                    tone={wasHome ? 'success' : 'warning'}
                    title={formatRelativeDay(visit.date, today)}
                    subtitle={joinDetails([
                      wasHome && visit.isStudy ? t('visits.study') : t(`visits.outcomes.${visit.outcome}`),
                      visit.note,
                    ])}
                    onPress={() => navigation.navigate('EditVisit', { visitId: visit.id })}
                  />
                </ListCard>
              );
            }}
            emptyState={<AppText color="secondaryText">{t('visits.detail.emptyHistory')}</AppText>}
          />
        </Screen>
      )}
    </RecordScreen>
  );
}
