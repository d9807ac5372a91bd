import { StyleSheet, View } from 'react-native';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import { t } from '@/constants/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppTextInput } from './AppTextInput';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchBarProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchBar({ label, value, onChange, autoFocus }: SearchBarProps) {
  return (
    <View style={styles.bar}>
      <AppTextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_LINE_LENGTH}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} color="secondaryText" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
