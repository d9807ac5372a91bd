import { type BottomTabBarProps, TabBarLayoutCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { AppText, Icon, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { MAX_CONTENT_WIDTH, RADIUS } from '@/constants/theme';
import type { ModuleName } from '@/domain/settings';
import { useTheme } from '@/hooks/preferences';

/** Tab widths follow their labels, so six tabs fit at 360 px. The default bar makes them equal. */
export function ModuleTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const reportLayout = use(TabBarLayoutCallbackContext);
  return (
    <View
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.divider },
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const moduleName = route.name as ModuleName;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.item}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.accentSurface : colors.surface },
                ]}
              >
                <Icon
                  name={isSelected ? MODULE_ICONS[moduleName] : `${MODULE_ICONS[moduleName]}-outline`}
                  color={color}
                />
              </View>
              <AppText variant="small" color={color} maxFontSizeMultiplier={1.15}>
                {t(`settings.modules.${moduleName}.tab`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  item: { flexGrow: 1, alignItems: 'center', paddingVertical: 6 },
  indicator: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
