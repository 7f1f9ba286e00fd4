import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LAYOUT_NAMES, type LayoutName } from '@/lib/printing/layouts/layouts';
import { useSaveLabelSettings } from '@/warehouse/hooks/useLabelSettings';

export function LayoutControl({ layout }: { layout: LayoutName }): ReactElement {
  const { t } = useTranslation('labels');
  const saveSettings = useSaveLabelSettings();
  return (
    <SegmentedControl
      segments={LAYOUT_NAMES.map(value => ({ value, label: t(`layouts.${value}`) }))}
      value={layout}
      onChange={value => saveSettings({ layout: value })}
    />
  );
}
