import type { ReactNode } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Sheet } from '../../ui/Sheet';
import { Scanner } from './Scanner';

interface ScanSheetProps {
  onCode: (code: string) => void;
  /** Also called just before `onCode`. */
  onClose: () => void;
}

/** Reads one code. */
export function ScanSheet({ onCode, onClose }: ScanSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('stock.scanner.title')} onClose={onClose}>
      <Scanner
        isTall
        onCode={(code) => {
          onClose();
          onCode(code);
        }}
      />
    </Sheet>
  );
}
