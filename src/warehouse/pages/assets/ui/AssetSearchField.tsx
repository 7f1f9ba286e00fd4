import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import type { Tone } from '@/lib/ports/feedback.port';
import { useAppNavigation } from '@/navigation/routes';
import { ScanSheet } from '@/scanning/components/ScanSheet';
import type { Scan } from '@/sync/engine/model';
import { useResolveTag } from '@/sync/hooks/useAssetIndex';
import { useIsDesk } from '@/theme/useIsDesk';

interface AssetSearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

/** A scan opens its asset. So does a whole code or tag followed by Enter, as a desk reader types it. */
export function AssetSearchField({ value, onChange }: AssetSearchFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const navigation = useAppNavigation();
  const resolveTag = useResolveTag();
  const isDesk = useIsDesk();
  const [scanState, setScanState] = useState<'closed' | 'scanning' | 'unknownTag'>('closed');

  function openAsset(id: string): void {
    onChange('');
    setScanState('closed');
    navigation.navigate('Asset', { id });
  }

  function handleSubmit(text: string): void {
    const asset = resolveTag(text);
    if (asset) {
      openAsset(asset.id);
    }
  }

  function handleScan({ asset }: Scan): Tone {
    if (asset === undefined) {
      setScanState('unknownTag');
      return 'rejected';
    }
    openAsset(asset.id);
    return 'counted';
  }

  return (
    <>
      <SearchField
        value={value}
        onChange={onChange}
        onSubmit={handleSubmit}
        placeholder={t(isDesk ? 'deskSearchPlaceholder' : 'searchPlaceholder')}
        action={
          <IconButton
            variant="plain"
            icon="scan-outline"
            label={t('actions.scanToFind')}
            onPress={() => setScanState('scanning')}
          />
        }
      />
      {scanState !== 'closed' && (
        <ScanSheet
          title={t('actions.scanToFind')}
          onScan={handleScan}
          onClose={() => setScanState('closed')}>
          {scanState === 'unknownTag' && <Notice tone="warning" message={t('scan.noMatch')} />}
        </ScanSheet>
      )}
    </>
  );
}
