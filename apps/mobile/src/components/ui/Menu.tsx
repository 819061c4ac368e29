import { type ReactNode, useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslation } from '@/providers/LanguageProvider';
import { Card } from './Card';
import type { ChipsProps } from './Chips';
import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuChoice {
  label: string;
  hint?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuProps {
  title: string;
  /** A choice that does not apply is given as `false`. */
  choices: readonly (MenuChoice | false | undefined)[];
  /** Draws what opens the menu. By default it is the header's three dots. */
  opener?: (open: () => void) => ReactNode;
}

export function Menu({ title, choices, opener }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [attempt] = useAttempt();
  const open = (): void => setOpen(true);
  return (
    <>
      {opener ? (
        opener(open)
      ) : (
        <IconButton look="header" icon="ellipsis-vertical" label={t('kit.menu')} onPress={open} />
      )}
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Card>
            {choices.map(
              (choice) =>
                choice && (
                  <Row
                    key={choice.label}
                    title={choice.label}
                    subtitle={choice.hint}
                    leading={
                      <IconTile
                        name={choice.icon}
                        tone={choice.isDestructive ? 'away' : 'primary'}
                      />
                    }
                    onPress={() => {
                      setOpen(false);
                      attempt(choice.onPress);
                    }}
                  />
                ),
            )}
          </Card>
        </Sheet>
      )}
    </>
  );
}

/** A button that asks which order a list should be in. */
export function SortMenu<Order>({
  options,
  value,
  onChange,
}: Pick<ChipsProps<Order>, 'options' | 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu
      title={t('kit.sort')}
      opener={(open) => <IconButton icon="swap-vertical" label={t('kit.sort')} onPress={open} />}
      choices={options.map((option) => ({
        label: option.label,
        icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onChange(option.value),
      }))}
    />
  );
}
