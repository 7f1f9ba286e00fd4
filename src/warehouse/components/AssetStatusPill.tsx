import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import { type AssetStatus, STATUS_STYLES } from '@/warehouse/helpers/assetSummary';

export function AssetStatusPill({ status }: { status: AssetStatus }): ReactElement {
  const { t } = useTranslation('assets');
  return <Pill tone={STATUS_STYLES[status].tone} label={t(`statuses.${status}`)} />;
}
