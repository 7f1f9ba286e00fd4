import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { AssetPickerSheet } from '@/warehouse/components/AssetPickerSheet';
import { AssignTagSheet } from '@/warehouse/components/AssignTagSheet';
import { toAssignableTag } from '@/warehouse/hooks/useAssignTag';

import type { ScanResolver, UncountedScan } from '../hooks/useScanResolver';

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

/** Asks which asset carries the unknown tag that `resolver` is assigning, if any. */
export function AssignmentSheet({ resolver }: { resolver: ScanResolver }): ReactElement | null {
  const { assigningScan: scan, closeAssignment } = resolver;
  if (scan === null) {
    return null;
  }
  const tag = toAssignableTag(scan.source, scan.tag_value);
  const assign = ({ id }: { id: string }): void => resolver.assign(scan, id);
  return tag ? (
    <AssignTagSheet tag={tag} onAssigned={assign} onClose={closeAssignment} />
  ) : (
    <AssetPickerSheet onSelect={assign} onClose={closeAssignment} />
  );
}
