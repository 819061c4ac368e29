import type { Content } from '@jorakhata/domain/ledger/pages/frame';
import { PAGE_SIZES, PAPERS } from '@jorakhata/domain/ledger/pages/paper';
import { WORDING, type Wording } from '@jorakhata/domain/ledger/pages/wording';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { toast } from '@/hooks/toast';
import { useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { savePreferences } from '@/services/account/preferences';
import { printedPage } from '@/services/ledger/printing';
import { LANGUAGE_OPTIONS } from '../account/LanguageChips';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface PrintSheetProps {
  title: string;
  /** The PDF's name, without its ending. */
  fileName: string;
  /** Absent while there is nothing that can be printed. */
  contents?: (wording: Wording) => Content[] | Promise<Content[]>;
  onClose: () => void;
  /** Choices of what to print. */
  children?: ReactNode;
}

/** Prints pages or shares them as a PDF. The paper and the language are kept for the next time. */
export function PrintSheet({
  title,
  fileName,
  contents,
  onClose,
  children,
}: PrintSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { sharer } = useDevice();
  const preferences = shop.preferences.getState();
  const [paper, setPaper] = useState(preferences.printing?.paper ?? 'roll');
  const [language, setLanguage] = useState((preferences.printing ?? preferences).language);
  const size = PAGE_SIZES[paper];
  const pdfName = `${fileName.replace(/[^\w-]+/g, '-')}.pdf`;

  async function output(handOver: (page: string) => Promise<void>): Promise<void> {
    if (!contents) return;
    const wording = WORDING[language];
    const page = printedPage(shop, wording, await contents(wording), paper);
    await handOver(page).then(onClose, () => toast.problem(t('ledger.sharing.print.failed')));
    await savePreferences(shop, { printing: { paper, language } });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            look="outline"
            className="flex-1"
            label={t('ledger.sharing.print.pdf')}
            disabled={!contents}
            onPress={() => output((page) => sharer.sharePdf(pdfName, page, size))}
          />
          <Button
            icon="print-outline"
            className="flex-1"
            label={t('ledger.sharing.print.print')}
            disabled={!contents}
            onPress={() => output((page) => sharer.print(page, size))}
          />
        </View>
      }
    >
      {children}
      <Panel>
        <Labelled
          label={t('ledger.sharing.print.paper')}
          hint={t(`ledger.sharing.print.${paper}Hint`)}
        >
          <Chips
            label={t('ledger.sharing.print.paper')}
            options={PAPERS.map((value) => ({ value, label: t(`ledger.sharing.print.${value}`) }))}
            value={paper}
            onChange={setPaper}
          />
        </Labelled>
        <Chips
          label={t('account.welcome.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Panel>
    </Sheet>
  );
}
