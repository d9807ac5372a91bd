import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, SectionTitle, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { type CollectionCounts, formatGroup } from '@/domain/congregation';

interface GroupHeaderProps {
  group: string;
  counts?: CollectionCounts;
  onShareMissing(): unknown;
}

export function GroupHeader({ group, counts, onShareMissing }: GroupHeaderProps) {
  const title = formatGroup(group);
  const missingCount = counts && counts.memberCount - counts.receivedCount;
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <SectionTitle title={title} />
      </Column>
      {missingCount ? (
        <Touchable
          aria-label={t('congregation.collection.shareGroupMissing', { group: title })}
          onPress={() => onShareMissing()}
          style={styles.progress}
        >
          <AppText variant="label" color="accent">
            {t('congregation.collection.groupMissing', { count: missingCount })}
          </AppText>
          <Icon name="share-outline" size={20} />
        </Touchable>
      ) : null}
      {missingCount === 0 && (
        <Row style={styles.progress}>
          <AppText variant="label" color="success">
            {t('congregation.collection.groupComplete')}
          </AppText>
          <Icon name="checkmark-done" size={20} color="success" />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The height must not change when the group's last report arrives.
  header: { minHeight: MIN_TOUCH_SIZE },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: SPACING.sm },
});
