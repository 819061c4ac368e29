import type { Link } from '@jorakhata/domain/trade/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { confirmInvitation, withdrawInvitation } from '@/services/trade/invitations';
import { partnerName } from '@/services/trade/wording';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Shows an inviter who answered, before their earlier entries with that contact are shared. */
export function AnsweredInvitationCard({ link }: { link: Link }): ReactNode {
  const { id, contactId = '' } = link;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const name = useBooks((state) => partnerName(state, link));
  const balancePaisa = useBooks((state) => state.balances.get(contactId)?.balancePaisa ?? 0);
  const isQueued = useIsQueued(id);
  const phone = format.phone(link.partnerPhone ?? '');
  const answerer = link.partnerName ?? phone;

  return (
    <>
      <Row
        leading={<Avatar name={answerer} />}
        title={answerer}
        subtitle={t('trade.news.answered')}
        trailing={isQueued && <Pill tone="waiting" label={t('trade.status.answerQueued')} />}
      >
        <Text size="small" ink="quiet">
          {phone}
        </Text>
      </Row>
      {!isQueued && (
        <View className="gap-3 border-t border-line px-3.5 py-3">
          <View className="gap-0.5">
            <Text bold>{t('trade.link.isIt', { name })}</Text>
            <Text size="small" ink="quiet">
              {t('trade.link.isItBody', { amount: format.money(Math.abs(balancePaisa)) })}
            </Text>
          </View>
          <View className="flex-row gap-3">
            <Button
              look="outline"
              className="flex-1"
              label={t('trade.link.notThem')}
              onPress={() => withdrawInvitation(shop, id)}
            />
            <Button
              className="flex-1"
              label={t('trade.link.confirm')}
              onPress={() => confirmInvitation(shop, id)}
            />
          </View>
        </View>
      )}
    </>
  );
}
