import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BluetoothAccessNotice,
  isAccessProblem,
} from '@/components/bluetooth/BluetoothAccessNotice';
import { Notice } from '@/components/common/Notice';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { PrinterError } from '@/lib/ports/labelPrinter.port';

export function PrinterErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('labels');
  if (!(error instanceof PrinterError)) {
    return error === null ? null : <Notice tone="danger" message={getErrorMessage(error)} />;
  }
  return isAccessProblem(error.fault) ? (
    <BluetoothAccessNotice problem={error.fault} />
  ) : (
    <Notice tone="danger" message={t(`faults.${error.fault}`)} />
  );
}
