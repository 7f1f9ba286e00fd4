import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollPage } from '@/components/layout/Page';
import { useSelectedAssets } from '@/scanning/hooks/useSelectedAssets';
import type { IndexedAsset } from '@/sync/engine/model';

interface AssetSelectionGateProps {
  title: string;
  assetIds: string[];
  /** `omissionNotice` says how many of `assetIds` are not among `assets`. */
  renderPage: (assets: IndexedAsset[], omissionNotice: ReactNode) => ReactElement;
}

/** Shows the loading and error states of a screen that labels or tags assets. */
export function AssetSelectionGate({
  title,
  assetIds,
  renderPage,
}: AssetSelectionGateProps): ReactElement {
  const { t } = useTranslation('hardware');
  const query = useSelectedAssets(assetIds);
  if (query.data) {
    const count = new Set(assetIds).size - query.data.length;
    return renderPage(
      query.data,
      count > 0 && <Notice tone="warning" message={t('selection.omitted', { count })} />
    );
  }
  return (
    <ScrollPage title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScrollPage>
  );
}
