import { useNavigation } from '@react-navigation/native';

import { Avatar, IconButton, ListRow, Pill, Row } from '@/components/ui';
import { t } from '@/constants/text';
import type { ReturnVisitSummary } from '@/db/visits';
import { type Day, formatAppointment, formatRelativeDay, getDayOf } from '@/domain/dates';
import { getNextVisitGroup } from '@/domain/visits';
import { joinDetails } from '@/utils/text';

export function ReturnVisitRow({
  person,
  today,
  onRecord,
}: {
  person: ReturnVisitSummary;
  today: Day;
  onRecord(person: ReturnVisitSummary): void;
}) {
  const navigation = useNavigation();
  const { id, label, addressText, lastVisitDate, nextVisitAt, isStudy } = person;
  const lastVisitText = lastVisitDate
    ? t('visits.lastVisit', { date: formatRelativeDay(lastVisitDate, today) })
    : t('visits.neverVisited');
  const isOverdue = getNextVisitGroup(nextVisitAt, today) === 'overdue';
  return (
    <ListRow
      leading={<Avatar name={label} />}
      title={label}
      subtitle={joinDetails([addressText, lastVisitText], '\n')}
      onPress={() => navigation.navigate('ReturnVisitDetail', { returnVisitId: id })}
      trailing={
        <IconButton
          variant="secondary"
          icon="checkmark"
          label={t('visits.record.labelFor', { name: label })}
          onPress={() => onRecord(person)}
        />
      }
    >
      {(nextVisitAt !== null || isStudy) && (
        <Row gap="xs" canWrap>
          {nextVisitAt !== null &&
            (isOverdue ? (
              <Pill
                tone="warning"
                icon="alarm"
                label={t('visits.overdueSince', { date: formatRelativeDay(getDayOf(nextVisitAt), today) })}
              />
            ) : (
              <Pill tone="success" icon="calendar" label={formatAppointment(nextVisitAt, today)} />
            ))}
          {isStudy && <Pill icon="book" label={t('visits.study')} />}
        </Row>
      )}
    </ListRow>
  );
}
