import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardScanner } from '@/components/scanner/keyboard-scanner';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import { Dialog } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { ScanFeedback } from './scan-feedback';
import type { Scanning } from './use-scanning';

interface ScannersProps {
  scanning: Scanning;
  isCameraOpen: boolean;
  /** A sheet covers the till. */
  isCovered: boolean;
  onCloseCamera: () => void;
}

/** The camera, and the USB or Bluetooth scanner that listens while nothing covers the till. */
export function Scanners({
  scanning: { result, scan, choose, dismiss },
  isCameraOpen,
  isCovered,
  onCloseCamera,
}: ScannersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const needsAnswer = !isCameraOpen && result !== undefined && result.kind !== 'added';

  function close(): void {
    dismiss();
    onCloseCamera();
  }

  const feedback = result && (
    <ScanFeedback
      result={result}
      onChoose={choose}
      onAddProduct={(barcode) => {
        close();
        navigation.navigate('ProductForm', { barcode });
      }}
    />
  );
  return (
    <>
      {isFocused && !isCovered && !needsAnswer && <KeyboardScanner onCode={scan} />}
      <ScannerModal visible={isCameraOpen} onCode={scan} onClose={close}>
        {feedback}
      </ScannerModal>
      <Dialog
        visible={needsAnswer}
        icon="barcode-outline"
        tone="warn"
        title={t('sales.scan.notAdded')}
        onClose={dismiss}
      >
        {feedback}
      </Dialog>
    </>
  );
}
