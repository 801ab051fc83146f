import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import { Dialog } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useScans } from '@/services/scanner/scans';
import { LineSheet } from '../line/line-sheet';
import { dropQuestions, isKnownCode, ringUpCode, ringUpScanned, useRingingUp } from './ring-up';
import { Added, ScanFeedback } from './scan-feedback';

interface ScannersProps {
  isCameraOpen: boolean;
  onCloseCamera: () => void;
}

/** The camera shows only what came of its last code. */
const dropNotices = (): void =>
  dropQuestions(({ kind }) => kind === 'unknown' || kind === 'notForSale');

function LastScanned(): ReactElement | undefined {
  const item = useRingingUp(({ lastScanned }) => lastScanned);
  return item && <Added item={item} />;
}

/** The camera, the USB or Bluetooth scanner, and the questions that an item raises. */
export function Scanners({ isCameraOpen, onCloseCamera }: ScannersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const question = useRingingUp(({ questions }) => questions[0]);
  const answered = (): void => dropQuestions((each) => each === question);
  useEffect(() => () => dropQuestions(), []);

  function onCode(code: string): void {
    if (isCameraOpen) dropNotices();
    ringUpCode(code);
  }
  useScans({ onCode, isKnown: isKnownCode }, isFocused);

  function closeCamera(): void {
    dropQuestions();
    onCloseCamera();
  }

  const trouble = question && question.kind !== 'details' && (
    <ScanFeedback
      result={question}
      onChoose={(match) => {
        answered();
        ringUpScanned(match);
      }}
      onAddProduct={(barcode) => {
        answered();
        onCloseCamera();
        navigation.navigate('ProductForm', { barcode });
      }}
    />
  );
  return (
    <>
      <ScannerModal visible={isCameraOpen} onCode={onCode} onClose={closeCamera}>
        {trouble || <LastScanned />}
      </ScannerModal>
      {isFocused && question?.kind === 'details' && (
        <LineSheet
          key={question.serial}
          item={question.item}
          line={question.line}
          onClose={answered}
        />
      )}
      <Dialog
        visible={isFocused && !isCameraOpen && Boolean(trouble)}
        icon="barcode-outline"
        tone="warn"
        title={t('sales.scan.notAdded')}
        onClose={answered}
      >
        {trouble}
      </Dialog>
    </>
  );
}
