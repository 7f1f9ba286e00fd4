import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScanSourceBar } from '@/scanning/components/ScanSourceBar';
import type { Scanner } from '@/scanning/hooks/useScanner';
import { useIsCompact } from '@/theme/useIsCompact';

interface SessionFooterProps {
  scanner: Scanner;
  isComplete: boolean;
  isFinishing: boolean;
  onFinish: () => void;
}

export const SessionFooter = memo(function (props: SessionFooterProps): ReactElement {
  const { scanner, isComplete, isFinishing, onFinish } = props;
  const { t } = useTranslation('checks');
  const isCompact = useIsCompact();
  const isCameraOpen = scanner.source === 'camera';
  return (
    <ScanSourceBar scanner={scanner}>
      <Button
        // The spinner takes the label's place, so that the buttons beside it keep their width.
        label={isFinishing ? '' : t('finish.action')}
        accessibilityLabel={t('finish.action')}
        className={isCameraOpen && !isCompact ? 'min-w-[32%]' : 'min-w-[76px]'}
        variant={isComplete || isCameraOpen ? 'primary' : 'outline'}
        isBusy={isFinishing}
        onPress={onFinish}
      />
    </ScanSourceBar>
  );
});
