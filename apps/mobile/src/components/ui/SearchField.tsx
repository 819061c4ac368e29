import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  /** Gives the magnifier's room to the text. */
  isNarrow?: boolean;
}

export function SearchField({ trailing, isNarrow, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center rounded-xl bg-card pl-3 ${isNarrow ? '' : 'gap-2'}`}>
      {!isNarrow && <Icon name="search-outline" />}
      <Input
        placeholder={input.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...input}
      />
      <View className="flex-row">
        {input.value !== '' && (
          <IconButton icon="close" label={t('kit.clear')} onPress={() => input.onChangeText('')} />
        )}
        {trailing}
      </View>
    </View>
  );
}
