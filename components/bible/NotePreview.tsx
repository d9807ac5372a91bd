import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

export function NotePreview({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="flex-start" style={[styles.note, { backgroundColor: colors.raisedSurface }]}>
      <Icon name="document-text-outline" size={18} />
      <AppText variant="caption" numberOfLines={4} isFlexible>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm, marginBottom: SPACING.xs, borderRadius: 10, padding: SPACING.sm },
});
