import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetSummary } from '@/warehouse/helpers/assetSummary';
import { type AssignableTag, useAssignTag } from '@/warehouse/hooks/useAssignTag';

import { AssetPickerSheet } from './AssetPickerSheet';

interface AssignTagSheetProps {
  tag: AssignableTag;
  onAssigned: (asset: AssetSummary) => void;
  onClose: () => void;
}

/** Asks which asset an unknown tag belongs to, and saves it there. */
export function AssignTagSheet({ tag, onAssigned, onClose }: AssignTagSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const assignTag = useAssignTag(tag);

  function selectAsset(asset: AssetSummary): void {
    if (assignTag.isPending) {
      return;
    }
    assignTag.mutate(asset, {
      onSuccess: isAssigned => {
        if (isAssigned) {
          onClose();
          onAssigned(asset);
        }
      },
    });
  }

  return (
    <AssetPickerSheet
      staysOpen
      title={t('assign.title')}
      onSelect={selectAsset}
      onClose={onClose}
    />
  );
}
