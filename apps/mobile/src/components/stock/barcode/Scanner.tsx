import { scannedCode, typedBarcode } from '@jorakhata/domain/stock/barcode/code';
import { type Finder, isInFinder } from '@jorakhata/domain/stock/barcode/finder';
import { SCAN_TICK_MS, ScanDebouncer } from '@jorakhata/domain/stock/barcode/scan-debouncer';
import { useIsFocused } from '@react-navigation/native';
import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLocked } from '@/hooks/account/useLock';
import { useCameraAccess } from '@/hooks/stock/useCameraAccess';
import { KEEPS_FOCUS, useKeyedScans } from '@/hooks/stock/useKeyedScans';
import { toast } from '@/hooks/toast';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { useColours } from '@/providers/ThemeProvider';
import { explainError } from '@/services/errors';
import { Field } from '../../ui/Field';
import { IconButton, type IconButtonProps } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import { CameraUnavailableNotice } from './CameraUnavailableNotice';

/** `raw` is all that the barcode holds, which for a GS1 code may include a date. */
type OnCode<Code = string> = (code: Code, raw: string) => void;

interface ScannerProps {
  /** Called once each time a code comes into the aiming frame, and for each code typed. */
  onCode: OnCode;
  /** What the last code did, such as "Soybean oil 1 L added". */
  status?: string;
  /** Ignores codes. A code that is still in view when the pause ends is ignored too. */
  isPaused?: boolean;
  isTall?: boolean;
}

/** Keeps the camera open for item after item. Without a camera, the code is typed. */
export function Scanner({ onCode, status, isPaused, isTall }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const [isTyping, setTyping] = useState(false);

  function take(code: string | undefined, raw: string): void {
    if (isPaused) return;
    if (code === undefined) return toast.problem(t('stock.scanner.notAProductCode'));
    void impactAsync(ImpactFeedbackStyle.Medium);
    onCode(code, raw);
  }

  const outcome = status ? <Pill tone="toward" icon="checkmark" label={status} /> : undefined;

  if (camera.access === 'refused' || camera.access === 'failed') {
    return (
      <View className="gap-2">
        <CameraUnavailableNotice camera={camera} text={t(`stock.scanner.${camera.access}`)} />
        <TypedCode onCode={take} autoFocus={false} />
        <View aria-live="polite" className="items-start">
          {outcome}
        </View>
      </View>
    );
  }

  return (
    <View className="gap-2">
      <Viewfinder
        isAllowed={camera.access === 'granted'}
        isTall={isTall && !isTyping}
        onShown={take}
        onFailed={camera.onFailed}
        onType={() => setTyping(!isTyping)}
      >
        <View aria-live="polite" className="max-w-full">
          {outcome ?? <Pill tone="quiet" icon="barcode-outline" label={t('stock.scanner.aim')} />}
        </View>
      </Viewfinder>
      {isTyping && <TypedCode onCode={take} autoFocus />}
    </View>
  );
}

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'datamatrix'],
};

/** On a screen lower than this, the list under the camera needs the room. */
const SHORT_SCREEN = 700;

interface ViewfinderProps {
  isAllowed: boolean;
  isTall?: boolean;
  onShown: OnCode<string | undefined>;
  onFailed: () => void;
  onType: () => void;
  /** Drawn under the aiming frame. */
  children: ReactNode;
}

function Viewfinder({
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
  const [finder, setFinder] = useState<Finder>({ x: 0, y: 0, width: 0, height: 0 });
  const onRead = useCountedReads(finder, onShown);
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
        <View
          className="mt-3 flex-1 rounded-xl border-2 border-beam"
          style={dimAround}
          onLayout={({ nativeEvent }) => setFinder(nativeEvent.layout)}
        />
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

/**
 * A handler for the camera's reads, which calls `onShown` once each time a barcode enters the finder.
 * The code is undefined when the barcode holds something other than a product's code.
 */
function useCountedReads(
  finder: Finder,
  onShown: OnCode<string | undefined>,
): (read: BarcodeScanningResult) => void {
  const { placeInPreview } = useDevice();
  const [scans] = useState(() => new ScanDebouncer());
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef({ finder, onShown });
  useEffect(() => {
    latest.current = { finder, onShown };
  });

  useEffect(() => {
    const timer = setInterval(() => scans.tick(), SCAN_TICK_MS);
    return () => clearInterval(timer);
  }, [scans]);

  return useCallback(
    (read) => {
      // On iOS a Code 39 has no `cornerPoints`, whatever the type says.
      const { cornerPoints = [] }: Partial<BarcodeScanningResult> = read;
      const corners = placeInPreview ? cornerPoints.map(placeInPreview) : cornerPoints;
      if (!isInFinder(latest.current.finder, corners)) return;
      const code = scannedCode(read);
      if (scans.read(code ?? read.data)) latest.current.onShown(code, read.data);
    },
    [scans, placeInPreview],
  );
}

/** Takes code after code from a keypad, or from a hardware scanner, which ends each with Enter. */
function TypedCode({ onCode, autoFocus }: { onCode: OnCode; autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  function submit(typed: string): void {
    const { data: code, error } = typedBarcode.safeParse(typed);
    setProblem(error && explainError(t, error));
    if (code === undefined) return;
    setText('');
    onCode(code, typed);
  }
  const keys = useKeyedScans(setText, (entry) =>
    (entry.codes.length > 0 ? entry.codes : [entry.text]).forEach(submit),
  );

  return (
    <Field
      label={t('stock.scanner.code')}
      placeholder={t('stock.scanner.codeHint')}
      error={problem}
      value={text}
      {...keys}
      {...KEEPS_FOCUS}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="characters"
      enterKeyHint="go"
      trailing={
        <IconButton
          icon="arrow-forward"
          label={t('stock.scanner.useCode')}
          onPress={() => submit(text)}
        />
      }
    />
  );
}
