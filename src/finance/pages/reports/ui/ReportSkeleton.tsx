import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';

/** Placeholders in the shape of a `FigureCard` and a chart. */
export function ReportSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-3">
      <Card className="gap-3 p-3.5">
        <View className="h-3 w-1/4 rounded bg-track" />
        <View className="h-7 w-1/2 rounded bg-track" />
        <View className="h-9 rounded bg-track" />
      </Card>
      <Card className="p-3.5">
        <View className="h-56 rounded bg-track" />
      </Card>
    </View>
  );
}
