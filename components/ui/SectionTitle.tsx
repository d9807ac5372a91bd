import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export function SectionTitle({ title, action }: { title: string; action?: Action }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={action ? styles.withAction : styles.withoutAction}>
      <View style={[styles.accentBar, { backgroundColor: colors.gold }]} />
      <AppText variant="heading" role="heading" aria-level={2} isFlexible>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <AppText variant="label" color="accent" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  withAction: { marginBottom: -SPACING.sm },
  withoutAction: { marginTop: SPACING.sm },
  accentBar: { width: 4, height: 18, borderRadius: 2 },
});
