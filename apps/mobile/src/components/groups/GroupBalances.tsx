import { MAX_MEMBERS } from '@jorakhata/domain/groups/records';
import { settleUp } from '@jorakhata/domain/groups/settle-up';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { type JoinedGroup, type ListedMember, memberName } from '@/services/groups/read-groups';
import { toneOfBalance } from '@/theme/colours';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Who should pay whom, and each member's net. */
export function GroupBalances({ joined }: { joined: JoinedGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { group, members, membership, tally } = joined;
  const transfers = settleUp(tally);
  return (
    <View className="gap-3">
      <Section title={t('groups.settleUp')}>
        {transfers.length === 0 ? (
          <Notice tone="toward" icon="checkmark-circle-outline" text={t('groups.allSettled')} />
        ) : (
          <Card>
            {transfers.map((transfer) => (
              <Row
                key={transfer.fromMemberId + transfer.toMemberId}
                title={t('groups.transfer', {
                  from: memberName(joined, transfer.fromMemberId),
                  to: memberName(joined, transfer.toMemberId),
                })}
                value={format.money(transfer.amountPaisa)}
                onPress={() =>
                  navigation.navigate('GroupSettlement', { groupId: group.id, ...transfer })
                }
              >
                <Pill label={t('groups.recordSettlement')} />
              </Row>
            ))}
          </Card>
        )}
      </Section>
      <Section title={t('groups.members')}>
        <Card>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} isOwn={member.id === membership.memberId} />
          ))}
        </Card>
      </Section>
      {group.memberIds.length < MAX_MEMBERS && (
        <Button
          look="tinted"
          shape="compact"
          icon="person-add-outline"
          label={t('groups.addMember')}
          onPress={() => navigation.navigate('GroupMember', { groupId: group.id })}
        />
      )}
    </View>
  );
}

function MemberRow({ member, isOwn }: { member: ListedMember; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, groupId, name, status, netPaisa, isRemoved } = member;
  const { paidPaisa, sharePaisa, settledPaisa } = member.totals;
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
