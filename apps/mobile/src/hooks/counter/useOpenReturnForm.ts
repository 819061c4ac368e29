import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { useNavigation } from '@react-navigation/native';

/** Opens the form in which a return is edited, or a closed one is written again. */
export function useOpenReturnForm(): (
  goodsReturn: Pick<GoodsReturn, 'id' | 'kind' | 'correctsId'>,
) => void {
  const navigation = useNavigation();
  return ({ id: documentId, kind, correctsId: billId }) => {
    if (billId) navigation.navigate('ReturnForm', { billId, documentId });
    else navigation.navigate('ReturnWithoutBill', { kind, documentId });
  };
}
