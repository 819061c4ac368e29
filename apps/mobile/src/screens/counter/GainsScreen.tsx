import { itemsOf } from '@jorakhata/domain/documents/document';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { sumInMonthOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { type GainLine, gainsAndLossesOf } from '@/services/counter/earnings';
import { groupConsecutive } from '@/services/group-consecutive';
import { toneOfBalance } from '@/theme/colours';

export function GainsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { items, loadMore } = usePagedHistory(gainsAndLossesOf);
  const days = items && groupConsecutive(items, ({ date }) => date);
  const lossPaisa = useBooks((state) => sumInMonthOf(state, today, 'lossPaisa'));
  const gainPaisa = useBooks((state) => sumInMonthOf(state, today, 'gainPaisa'));

  return (
    <Screen
      title={t('counter.shop.gains')}
      subtitle={t('counter.shop.notInProfit')}
      header={
        <MastheadFigures
          figures={[
            { label: t('counter.shop.lostThisMonth'), value: format.money(lossPaisa) },
            { label: t('counter.shop.gainedThisMonth'), value: format.money(gainPaisa) },
          ]}
        />
      }
    >
      <CardList
        sections={days?.map((day) => ({ title: format.day(day.key, today), items: day.items }))}
        keyOf={({ key }) => key}
        renderItem={(line) => <GainRow line={line} />}
        onEndReached={loadMore}
        empty={
          <Placeholder
            icon="swap-vertical"
            title={t('counter.shop.noGains')}
            body={t('counter.shop.noGainsBody')}
          />
        }
      />
    </Screen>
  );
}

function GainRow({ line: { document, gainPaisa } }: { line: GainLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const goods = itemsOf(document);
  const name = useBooks((state) => state.product.get(goods[0]?.productId ?? '')?.name);
  const isGain = gainPaisa > 0;
  const lossIcon = document.kind === 'writeOff' ? 'trash-bin-outline' : 'trending-down';
  return (
    <Row
      leading={
        <IconTile name={isGain ? 'trending-up' : lossIcon} tone={isGain ? 'toward' : 'away'} />
      }
      title={
        document.kind === 'writeOff'
          ? t(`stock.reason.${document.reason}`)
          : t(`ledger.kind.${document.kind}`)
      }
      subtitle={goods.length > 1 ? t('counter.shop.severalGoods', { count: goods.length }) : name}
      value={format.money(Math.abs(gainPaisa))}
      valueInk={toneOfBalance(gainPaisa)}
      caption={t(isGain ? 'counter.shop.gain' : 'counter.shop.loss')}
      onPress={() => open(document)}
    />
  );
}
