import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBillParty } from '@/hooks/counter/useBillParty';
import { joinWithDots } from '@/language/join-with-dots';
import type { Till } from '@/services/counter/till';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Whose bill it is. The party of a bill that was sent to a partner cannot change. */
export function PartyButton({ till, onPress }: { till: Till; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, goesToPartner } = useBillParty(till);
  const chosenIcon = goesToPartner ? 'link-outline' : 'person';
  return (
    <Tappable
      role="button"
      aria-label={joinWithDots(t(`counter.${till.kind}.party`), name)}
      disabled={till.source.edited?.linkState !== undefined}
      onPress={onPress}
      className="z-10 min-h-11 min-w-11 max-w-[50%] justify-center bg-page active:opacity-60"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1 rounded-full px-3.5 ${name ? 'bg-sky' : 'border border-line bg-card'}`}
      >
        <Icon
          name={name ? chosenIcon : 'person-add-outline'}
          ink={name ? 'bright' : 'primary'}
          size={16}
        />
        {name !== undefined && (
          <Text size="small" bold ink="bright" numberOfLines={1} className="shrink">
            {name}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
