import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Divider, Icon, IconBadge, Row, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { formatTime, formatWeekday } from '@/domain/dates';
import type { WitnessPoint, WitnessSlot } from '@/domain/witnessing';
import { joinDetails } from '@/utils/text';

const KIND_ICONS = { place: 'location', cart: 'library' } as const;

function SlotRow({ slot: { weekday, startTime, endTime, assignee } }: { slot: WitnessSlot }) {
  return (
    <Row align="flex-start">
      <AppText variant="label" color="accent" style={styles.weekday}>
        {formatWeekday(weekday, 'weekdayShort')}
      </AppText>
      <Row gap="none" isFlexible canWrap style={styles.slotDetails}>
        <AppText variant="label">
          {t('witnessing.slots.timeRange', { start: formatTime(startTime), end: formatTime(endTime) })}
        </AppText>
        <AppText variant="caption" color={assignee ? 'secondaryText' : 'warning'} style={styles.assignee}>
          {assignee || t('witnessing.slots.unassigned')}
        </AppText>
      </Row>
    </Row>
  );
}

export function WitnessPointCard({ point }: { point: WitnessPoint }) {
  const navigation = useNavigation();
  const { id, kind, name, placeText, lat, lng, slots } = point;
  const description = joinDetails([t(`witnessing.kinds.${kind}`), placeText]);
  return (
    <Touchable onPress={() => navigation.navigate('EditWitnessPoint', { witnessPointId: id })}>
      <Card>
        <Row>
          <IconBadge name={KIND_ICONS[kind]} />
          <Column gap="none" isFlexible>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails([description, lat !== null && `${lat}, ${lng}`], '\n')}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Row>
        <Divider />
        <Column gap="sm">
          {slots.map((slot, slotIndex) => (
            <SlotRow key={slotIndex} slot={slot} />
          ))}
          {slots.length === 0 && (
            <AppText variant="caption" color="secondaryText">
              {t('witnessing.slots.empty')}
            </AppText>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: 40 },
  slotDetails: { columnGap: SPACING.md },
  assignee: { flexShrink: 1 },
});
