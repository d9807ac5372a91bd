import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
  /** `segments` fills one row and suits up to four short labels. `chips` wraps. */
  layout?: 'segments' | 'chips';
}

export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'segments',
}: ChoicesProps<Value>) {
  const { colors } = useTheme();
  const isSegmented = layout === 'segments';
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      gap={isSegmented ? 'none' : 'sm'}
      canWrap={!isSegmented}
      style={isSegmented && [styles.track, { backgroundColor: colors.raisedSurface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles[layout], { backgroundColor: isSelected ? colors.accent : colors.raisedSurface }]}
          >
            <AppText variant="label" align="center" color={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control },
  segments: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS.control, paddingHorizontal: SPACING.sm },
  chips: { maxWidth: '100%', borderRadius: RADIUS.sheet, paddingHorizontal: SPACING.lg },
});
