import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  onPress?(): unknown;
}

/** One figure of a summary. Put two or three in a `<Row align="stretch">`. */
export function Tile({ icon, label, value, tone = 'accent', onPress }: TileProps) {
  const props = {
    'aria-label': `${label}: ${value}`,
    style: styles.cell,
    children: (
      <Card style={styles.card}>
        <Row gap="xs" canWrap style={styles.figure}>
          <AppText variant="title">{value}</AppText>
          <Icon name={icon} size={20} color={tone} />
        </Row>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      </Card>
    ),
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} {...props} />
  ) : (
    <View accessible role="group" {...props} />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
  // At the largest text size, a long word needs part of the card's right padding.
  label: { marginRight: -SPACING.xs },
  figure: { justifyContent: 'space-between' },
});
