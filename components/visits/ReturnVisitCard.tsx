import { useNavigation } from '@react-navigation/native';

import { AppText, Avatar, Button, Card, Column, DetailList, Pill, Row } from '@/components/ui';
import { t } from '@/constants/text';
import type { ReturnVisitSummary } from '@/db/visits';
import { formatAppointment, formatRelativeDay } from '@/domain/dates';
import { useToday } from '@/hooks/core';

export function ReturnVisitCard({ person }: { person: ReturnVisitSummary }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card>
      <Row>
        <Avatar name={person.label} size={56} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{person.label}</AppText>
          {person.isStudy && <Pill icon="book" label={t('visits.study')} />}
        </Column>
      </Row>
      <DetailList
        details={[
          [
            t('visits.fields.nextVisitDate'),
            person.nextVisitAt ? formatAppointment(person.nextVisitAt, today) : t('visits.groups.none'),
          ],
          [
            t('visits.fields.lastVisit'),
            person.lastVisitDate && formatRelativeDay(person.lastVisitDate, today),
          ],
          [t('visits.fields.topic'), person.topic],
          [t('visits.fields.addressText'), person.addressText],
          [t('visits.fields.coordinates'), person.lat === null ? null : `${person.lat}, ${person.lng}`],
          [t('visits.fields.description'), person.description],
        ]}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditReturnVisit', { returnVisitId: person.id })}
      />
    </Card>
  );
}
