import { useIsFocused } from '@react-navigation/native';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLocked } from '@/hooks/account/useLock';
import { useCountedReads } from '@/hooks/stock/useCountedReads';
import { useColours } from '@/providers/Themed';
import { IconButton, type IconButtonProps } from '../../ui/IconButton';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix'],
};

/** On a screen lower than this, the list under the camera needs the room. */
const SHORT_SCREEN = 700;

interface ViewfinderProps {
  isAllowed: boolean;
  isTall?: boolean;
  onShown: (code: string | undefined) => void;
  onFailed: () => void;
  onType: () => void;
  /** What stands under the frame. */
  children: ReactNode;
}

export function Viewfinder({
  isAllowed,
  isTall,
  onShown,
  onFailed,
  onType,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const [isLit, setLit] = useState(false);
  // A phone runs one preview at a time, so a screen that is covered gives the camera up.
  const isInFront = useIsFocused();
  const isLocked = useIsLocked();
  const onRead = useCountedReads(onShown);
  const usualHeight = useWindowDimensions().height < SHORT_SCREEN ? 128 : 160;
  const dimAround = { boxShadow: `0 0 0 100px ${useColours().scrim}` };
  return (
    <View
      className="overflow-hidden rounded-2xl bg-night"
      style={{ height: isTall ? 240 : usualHeight }}
    >
      {isAllowed && isInFront && !isLocked && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isLit}
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={onRead}
          onMountError={onFailed}
        />
      )}
      <View className="flex-1 flex-row gap-2 px-2 pt-2">
        <CornerButton icon="keypad-outline" label={t('stock.scanner.type')} onPress={onType} />
        <View className="mt-3 flex-1 rounded-xl border-2 border-beam" style={dimAround} />
        <CornerButton
          icon={isLit ? 'flashlight' : 'flashlight-outline'}
          label={t(isLit ? 'stock.scanner.torchOff' : 'stock.scanner.torchOn')}
          onPress={() => setLit(!isLit)}
        />
      </View>
      <View className="min-h-10 items-center justify-center px-3 py-1">{children}</View>
    </View>
  );
}

function CornerButton(button: IconButtonProps): ReactNode {
  return (
    <View className="self-start rounded-xl bg-scrim" style={{ zIndex: 1 }}>
      <IconButton look="header" {...button} />
    </View>
  );
}
