import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { ListedMember } from '@/services/groups/reading';
import { toneOfBalance } from '@/theme/colours';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function MemberRow({ member, isOwn }: { member: ListedMember; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, groupId, name, status, netPaisa, isRemoved } = member;
  const { paidPaisa, sharePaisa, settledPaisa } = member.standing;
  const figures = [
    ['paid', paidPaisa],
    ['share', sharePaisa],
    ['settledOut', settledPaisa],
    ['settledIn', -settledPaisa],
  ] as const;
  const owing = t(netPaisa > 0 ? 'groups.willGet' : 'groups.willGive');
  return (
    <Row
      title={name}
      value={format.money(Math.abs(netPaisa))}
      valueInk={toneOfBalance(netPaisa)}
      caption={netPaisa === 0 ? t('ledger.settled') : owing}
      onPress={
        isRemoved ? undefined : () => navigation.navigate('GroupMember', { groupId, memberId: id })
      }
    >
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        {status !== 'named' && (
          <Pill
            tone={status === 'invited' ? 'waiting' : 'primary'}
            label={t(isOwn ? 'groups.you' : `groups.${status}`)}
          />
        )}
        {isRemoved && <Pill tone="quiet" label={t('groups.removed')} />}
        {figures.map(
          ([figure, amountPaisa]) =>
            amountPaisa > 0 && (
              <Text key={figure} size="small" ink="quiet">
                {t(`groups.${figure}`, { amount: format.money(amountPaisa) })}
              </Text>
            ),
        )}
      </View>
    </Row>
  );
}
