import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface TabLook {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: number;
}

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: Record<string, TabLook> }): ReactNode {
  const format = useFormat();
  if (useIsKeyboardUp()) return null;
  return (
    <View className="bg-page px-2.5" style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      <View
        role="tablist"
        className="flex-row rounded-3xl border border-line bg-card px-1 shadow-md"
      >
        {state.routes.map(({ name }, index) => {
          const tab = tabs[name];
          const isActive = index === state.index;
          return (
            tab && (
              <Pressable
                key={name}
                role="tab"
                aria-selected={isActive}
                onPress={() => navigation.navigate(name)}
                className="flex-1 items-center py-1.5 active:opacity-60"
              >
                <View
                  className={`h-8 w-12 items-center justify-center rounded-xl ${isActive ? 'bg-primary-tint' : 'bg-card'}`}
                >
                  <Icon
                    name={isActive ? tab.activeIcon : tab.icon}
                    ink={isActive ? 'primary' : 'quiet'}
                  />
                </View>
                <Text
                  size="caption"
                  bold={isActive}
                  ink={isActive ? 'primary' : 'quiet'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {tab.label}
                </Text>
                {tab.badge ? (
                  <View className="absolute left-1/2 top-0.5 ml-1.5 min-w-[18px] items-center rounded-full bg-alarm px-1">
                    <Text size="caption" bold ink="bright" maxFontSizeMultiplier={1}>
                      {format.digits(tab.badge)}
                    </Text>
                  </View>
                ) : null}
              </Pressable>
            )
          );
        })}
      </View>
    </View>
  );
}
