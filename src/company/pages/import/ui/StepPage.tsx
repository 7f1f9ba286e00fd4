import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportKind } from '@/company/hooks/useImport';
import { Text } from '@/components/common/Text';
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
  const stepIndex = STEPS.indexOf(step);
  const stepBar = (
    <View className="flex-row gap-1">
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={clsx(
              'h-1 rounded-full',
              index <= stepIndex ? 'bg-accent' : 'bg-on-header/15'
            )}
          />
          <Text
            variant={name === step ? 'pill' : 'caption'}
            color={name === step ? 'on-header' : 'on-header-muted'}
            numberOfLines={1}>
            {t(`import.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <ScrollPage
      isClosable
      title={t(`import.title.${kind}`)}
      subtitle={fileName}
      headerContent={stepBar}
      footer={footer}>
      {children}
    </ScrollPage>
  );
}
