import { openRequestOf } from '@jorakhata/domain/trade/edit-requests';
import { addedLines } from '@jorakhata/domain/trade/edits';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { isPlainMatch } from '@jorakhata/domain/trade/plain-match';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { recogniseGoods } from '@jorakhata/domain/trade/recognition';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useInventory } from '@/hooks/trade/useInventory';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { paymentAskedAgain, withdrawRequest } from '@/services/trade/edit-requests';
import { qtyTimesPriceText } from '../counter/wording';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { MatchTargetButton } from './MatchTargetButton';
import { RejectSheet } from './RejectSheet';

/** The goods that an edit request adds, where the author should check their match before agreeing. */
export function AddedLinesCard({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { contactId, terms } = proposal;
  const own = ownGoodsOf(useInventory(), contactId);
  const lines = addedLines(proposal)
    .map((line) => ({ line, target: recogniseGoods(line, own) }))
    .filter(
      ({ line, target }) => !isPlainMatch(line, own.products.get(target?.productId ?? ''), target),
    );
  if (lines.length === 0) return null;
  return (
    <Section title={t('trade.edit.added')}>
      <LongCard
        items={lines}
        renderItem={({ line, target }, index) => (
          <View key={index}>
            <Row
              title={line.name}
              subtitle={qtyTimesPriceText(format, line)}
              value={format.money(line.totalPaisa)}
            />
            <MatchTargetButton
              goods={line}
              target={target}
              makesProduct={terms.kind !== 'sale'}
              contactId={contactId}
            />
          </View>
        )}
      />
    </Section>
  );
}

/** Warns the author that agreeing may count a payment twice. */
export function PaidAlreadyNotice({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openDocument = useOpenDocument();
  const payment = useHistory(
    useCallback((books) => paymentAskedAgain(books, proposal), [proposal]),
  );
  if (!payment) return null;
  return (
    <Notice
      text={t('trade.edit.paidAlready', { amount: format.money(payment.amountPaisa) })}
      action={{ label: t('sync.open'), onPress: () => openDocument(payment) }}
    />
  );
}

/** What a receiver can still do with a proposal that has gone back to its author. */
export function SentBackButtons({
  proposal,
  name,
}: {
  proposal: Proposal;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const [isRejecting, setRejecting] = useState(false);

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.withdrawTitle'),
      body: t('trade.withdrawBody', { name }),
      yes: t('trade.withdrawRequest'),
      no: t('kit.keep'),
    });
    if (isSure) await withdrawRequest(shop, proposal);
  }

  return (
    <View className="flex-row gap-3">
      <Button
        look="danger"
        shape="compact"
        className="grow"
        label={t('trade.reject')}
        onPress={() => setRejecting(true)}
      />
      {openRequestOf(proposal) && (
        <Button
          look="outline"
          shape="compact"
          className="shrink grow"
          label={t('trade.withdrawRequest')}
          onPress={withdraw}
        />
      )}
      {isRejecting && (
        <RejectSheet proposal={proposal} name={name} onClose={() => setRejecting(false)} />
      )}
    </View>
  );
}
