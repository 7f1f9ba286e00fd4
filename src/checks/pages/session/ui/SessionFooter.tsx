import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScanSourceBar } from '@/scanning/components/ScanSourceBar';
import type { Scanner } from '@/scanning/hooks/useScanner';

interface SessionFooterProps {
  scanner: Scanner;
  isComplete: boolean;
  isFinishing: boolean;
  onFinish: () => void;
}

export const SessionFooter = memo(function (props: SessionFooterProps): ReactElement {
  const { scanner, isComplete, isFinishing, onFinish } = props;
  const { t } = useTranslation('checks');
  return (
    <ScanSourceBar scanner={scanner}>
      <Button
        label={t('finish.action')}
        variant={isComplete || scanner.source === 'camera' ? 'primary' : 'outline'}
        isBusy={isFinishing}
        onPress={onFinish}
      />
    </ScanSourceBar>
  );
});
