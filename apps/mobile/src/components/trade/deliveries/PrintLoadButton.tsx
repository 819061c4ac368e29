import type { Day } from '@jorakhata/domain/calendar';
import type { Content } from '@jorakhata/domain/ledger/pages/frame';
import { html } from '@jorakhata/domain/ledger/pages/markup';
import type { Wording } from '@jorakhata/domain/ledger/pages/wording';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { LoadLine } from '@jorakhata/domain/trade/deliveries/load';
import { type ReactNode, useState } from 'react';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import { useTranslation } from '@/providers/LanguageProvider';
import { PrintSheet } from '../../ledger/PrintSheet';
import { stockText } from '../../stock/wording';
import { IconButton } from '../../ui/IconButton';

interface Load {
  day: Day;
  orderCount: number;
  lines: readonly LoadLine[];
}

export function PrintLoadButton(load: Load): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        look="header"
        icon="print-outline"
        label={t('trade.orders.load.print')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PrintSheet
          title={t('trade.orders.load.print')}
          fileName={`to-load-${load.day}`}
          contents={(wording) => [loadContent(wording, load)]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function loadContent(wording: Wording, { day, orderCount, lines }: Load): Content {
  const [t, format] = [translatorFor(wording.language), formatFor(wording.language)];
  const rows = lines.map(({ product, qty, shortQty }) => {
    const short = t('trade.orders.load.short', { qty: stockText(format, product, shortQty) });
    return html`<li>
      <p><b>${product.name}</b> ${shortQty > 0 && html`<small>${short}</small>`}</p>
      <b class="figure">${stockText(format, product, qty)}</b>
    </li>`;
  });
  return {
    header: html`<p>${joinWithDots(t('trade.orders.load.title'), wording.day(day))}</p>
      <p>${t('trade.orders.count', { count: orderCount })}</p>`,
    main: html`<ul class="card">
      ${rows}
    </ul>`,
  };
}
