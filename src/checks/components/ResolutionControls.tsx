import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { PickerSheet } from '@/components/list/PickerSheet';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useAssetSearch } from '@/sync/hooks/useAssetIndex';

import { describeTag } from '../helpers/scanReasons';
import type { ScanResolver, UncountedScan } from '../hooks/useScanResolver';

const MAX_SEARCH_RESULTS = 100;

interface ResolutionButtonProps {
  resolver: ScanResolver;
  scan: UncountedScan;
  /** Tells the rows apart for a screen reader. */
  itemName: string;
}

/** Applies the resolution that fits best. It renders nothing when there is none. */
export function ResolutionButton(props: ResolutionButtonProps): ReactElement | null {
  const { resolver, scan, itemName } = props;
  const { t } = useTranslation('checkReports');
  const [resolution] = scan.resolutions;
  if (resolution === undefined) {
    return null;
  }
  const label = t(`resolutions.${resolution}.action`);
  return (
    <Button
      variant="outline"
      size="small"
      label={label}
      accessibilityLabel={`${label}: ${itemName}`}
      isBusy={resolver.isResolving(scan)}
      onPress={() => resolver.resolve([scan], resolution)}
    />
  );
}

/** Asks which asset carries the unknown tag `scan`. */
export function AssignTagSheet(props: Omit<ResolutionButtonProps, 'itemName'>): ReactElement {
  const { resolver, scan } = props;
  const { t } = useTranslation('checkReports');
  const [search, setSearch] = useState('');
  const matches = useAssetSearch({ text: search, limit: MAX_SEARCH_RESULTS });
  return (
    <PickerSheet
      title={joinDetails(t('assign.title'), describeTag(scan.tag_value, t))}
      search={search}
      onSearchChange={setSearch}
      query={{ data: matches, error: null, refetch: () => undefined }}
      renderRow={asset => (
        <Row
          title={asset.name}
          subtitle={asset.code}
          leading={<PhotoTile photoUrl={asset.photo_url} icon="cube-outline" />}
          onPress={() => resolver.assign(asset)}
        />
      )}
      empty={<Notice tone="neutral" message={t('assign.noAssets')} />}
      onClose={resolver.cancelAssignment}
    />
  );
}
