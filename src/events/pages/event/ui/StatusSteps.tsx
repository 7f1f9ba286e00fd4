import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepBar } from '@/components/common/StepBar';

const STEPS = ['planned', 'dispatched', 'live', 'returned', 'closed'] as const;

export function StatusSteps({ status }: { status: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <StepBar
      label={t('fields.status')}
      stepLabels={STEPS.map(step => t(`statuses.${step}`))}
      currentIndex={STEPS.indexOf(status)}
    />
  );
}
