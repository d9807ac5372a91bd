import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Column, HeroCard, Icon, Row, Tile } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS } from '@/constants/theme';
import { addMonths, formatDay, formatMonth, formatNumber, REPORT_DEADLINE_DAY } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';
import type { CongregationDashboard } from '@/services/congregation';

export function CollectionOverview({ dashboard }: { dashboard: CongregationDashboard }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { month, nextOpenMonth, memberCount, receivedCount } = dashboard.progress;
  const isClosed = nextOpenMonth !== month;
  const receivedText = t('congregation.dashboard.received', { receivedCount, memberCount });
  const deadline = formatDay(`${addMonths(month, 1)}-${REPORT_DEADLINE_DAY}`, 'dayWithoutYear');
  const receivedPercent = (100 * receivedCount) / Math.max(1, memberCount);
  const openSummary = () => navigation.navigate('CongregationSummary', { month });
  return (
    <>
      <HeroCard>
        <Column gap="none">
          <Row gap="xs">
            <AppText variant="label" color="onHeaderSecondary" isFlexible>
              {formatMonth(month)}
            </AppText>
            <Icon name={isClosed ? 'checkmark-circle' : 'time-outline'} size={16} color="gold" />
            <AppText variant="small" color="gold">
              {isClosed
                ? t('congregation.summary.closed')
                : t('congregation.dashboard.due', { day: deadline })}
            </AppText>
          </Row>
          <Column
            gap="none"
            accessible
            role="group"
            aria-label={`${t('congregation.dashboard.receivedLabel')}: ${receivedText}`}
          >
            <AppText variant="display" color="onHeader">
              {receivedText}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {t('congregation.dashboard.receivedCaption')}
            </AppText>
          </Column>
        </Column>
        <View aria-hidden style={[styles.bar, { backgroundColor: colors.headerControl }]}>
          <View style={[styles.bar, { width: `${receivedPercent}%`, backgroundColor: colors.gold }]} />
        </View>
        <Row gap="sm" align="stretch">
          <Button
            variant="gold"
            icon="checkmark-done"
            label={t('congregation.dashboard.collect')}
            accessibilityLabel={t('congregation.dashboard.collectLabel')}
            onPress={() => navigation.navigate('ReportCollection', { month })}
            isFlexible
          />
          <Button variant="header" label={t('congregation.summary.title')} onPress={openSummary} isFlexible />
        </Row>
      </HeroCard>
      <Row gap="sm" align="stretch">
        <Tile
          icon="people"
          label={t('congregation.members.title')}
          value={formatNumber(dashboard.currentMemberCount)}
          onPress={() => navigation.navigate('Members', { category: 'current' })}
        />
        <Tile
          icon="walk"
          tone="success"
          label={t('congregation.figures.activePublishers')}
          value={formatNumber(dashboard.activePublisherCount)}
          onPress={openSummary}
        />
        <Tile
          icon="hourglass"
          tone="danger"
          label={t('congregation.figures.missingReports')}
          value={formatNumber(memberCount - receivedCount)}
          onPress={() => navigation.navigate('ReportCollection', { month, status: 'missing' })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
