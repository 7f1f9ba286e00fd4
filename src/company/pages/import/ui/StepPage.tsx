import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@/company/hooks/useImport';
import { StepBar } from '@/components/common/StepBar';
import { ScrollPage } from '@/components/layout/Page';

const STEPS = ['file', 'columns', 'review', 'done'] as const;

interface StepPageProps {
  step: (typeof STEPS)[number];
  kind: ImportKind;
  fileName?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepPage({ step, kind, fileName, footer, children }: StepPageProps): ReactElement {
  const { t } = useTranslation('transfer');
  const title = t(`import.title.${kind}`);
  const stepLabels = STEPS.map(name => t(`import.steps.${name}`));
  return (
    <ScrollPage
      isClosable
      title={title}
      subtitle={fileName}
      headerContent={
        <StepBar label={title} stepLabels={stepLabels} currentIndex={STEPS.indexOf(step)} />
      }
      footer={footer}>
      {children}
    </ScrollPage>
  );
}
