import { isBill, type PartyDocument } from '@jorakhata/domain/documents/document';
import { canReverse, isReversible } from '@jorakhata/domain/trade/corrections';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { Button } from '../ui/Button';
import { type Choice, Menu } from '../ui/Menu';
import { ReversalSheet } from './ReversalSheet';

interface CorrectButtonProps {
  original: PartyDocument;
  corrections: readonly PartyDocument[];
  isLinked: boolean;
}

/** "Correct this", with each way that the record can be corrected. */
export function CorrectButton({ original, corrections, isLinked }: CorrectButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReversing, setReversing] = useState(false);
  const title = t('trade.matching.correct.title');
  const obstacle = canReverse(original, corrections)
    ? undefined
    : t('trade.matching.correct.reverseBlocked');

  const choices: (Choice | false)[] = [
    isBill(original) && {
      icon: 'cube-outline',
      label: t('trade.matching.correct.goods'),
      hint: t('trade.matching.correct.goodsHint'),
      onPress: () => navigation.navigate('ReturnForm', { billId: original.id }),
    },
    (isBill(original) || original.kind === 'entry') && {
      icon: 'calculator-outline',
      label: t('trade.matching.correct.amount'),
      hint: t('trade.matching.correct.amountHint'),
      onPress: () => navigation.navigate('CorrectAmount', { documentId: original.id }),
    },
    isLinked &&
      isReversible(original) && {
        icon: 'arrow-undo-outline',
        label: t('trade.matching.correct.reverse'),
        hint: obstacle ?? t('trade.matching.correct.reverseHint'),
        isDestructive: true,
        onPress: () => (obstacle ? toast.problem(obstacle) : setReversing(true)),
      },
  ];
  if (!choices.some(Boolean)) return null;

  return (
    <>
      <Menu
        title={title}
        choices={choices}
        opener={(open) => (
          <Button
            look="outline"
            shape="compact"
            icon="create-outline"
            label={title}
            onPress={open}
          />
        )}
      />
      {isReversing && <ReversalSheet original={original} onClose={() => setReversing(false)} />}
    </>
  );
}
