import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/overlay.store';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { EmptyState, Skeleton } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { CardList } from '@/components/list/CardList';
import { joinDetails } from '@/helpers/text';
import { usePermission } from '@/lib/workspace';
import type { ScreenProps } from '@/navigation/routes';
import { ScanListFooter } from '@/scanning/components/ScanListFooter';
import { ScanPanel } from '@/scanning/components/ScanPanel';
import { useScanner } from '@/scanning/hooks/useScanner';
import { useCaseContents } from '@/sync/hooks/useAssetIndex';
import { useSyncStatus } from '@/sync/hooks/useSyncEngine';
import { AssetPickerSheet } from '@/warehouse/components/AssetPickerSheet';
import { CaseContentRow } from '@/warehouse/components/CaseContentRow';
import { flattenCaseTree } from '@/warehouse/helpers/caseTree';
import { useUnpackAssets } from '@/warehouse/hooks/useAssets';
import { useLiveAsset } from '@/warehouse/hooks/useLiveAsset';
import { usePacking } from '@/warehouse/hooks/usePacking';

const MODES = ['pack', 'unpack'] as const;

/** Scans gather in a list that the user confirms, because a reader also reads the gear nearby. */
export function PackCasePage({ route }: ScreenProps<'PackCase'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('assets');
  const canPack = usePermission('scan');
  const query = useLiveAsset(id);
  const contents = flattenCaseTree(id, useCaseContents(id));
  const isIndexReady = useSyncStatus().phase === 'ready';
  const packing = usePacking(id);
  const unpackAssets = useUnpackAssets(id);
  const scanner = useScanner({ onScan: packing.addScan, isEnabled: canPack });
  const [isSearching, setIsSearching] = useState(false);
  const { mode, pendingAssets } = packing;
  const isPacking = mode === 'pack';
  const items = [
    ...pendingAssets.map(asset => ({ ...asset, depth: 0, isPending: true })),
    ...contents.map(asset => ({ ...asset, isPending: false })),
  ];

  function unpackAsset(assetId: string): void {
    unpackAssets.mutate([assetId], {
      onSuccess: () => showToast(t('cases.unpacked', { count: 1 })),
    });
  }

  function renderAction({ id: assetId, code, isPending }: (typeof items)[number]): ReactElement {
    return isPending ? (
      <IconButton
        variant="plain"
        icon="close"
        label={t('scan.remove', { code })}
        onPress={() => packing.removeAsset(assetId)}
      />
    ) : (
      <IconButton
        variant="plain"
        icon="remove-circle-outline"
        label={t('cases.unpackItem', { code })}
        onPress={() => unpackAsset(assetId)}
      />
    );
  }

  const confirmation = pendingAssets.length > 0 && {
    label: t(isPacking ? 'cases.confirmPack' : 'cases.confirmUnpack', {
      count: pendingAssets.length,
    }),
    isBusy: packing.isSaving,
    onPress: packing.save,
  };

  return (
    <Page
      isNarrow
      title={t(canPack ? 'cases.title' : 'cases.contents')}
      subtitle={joinDetails(query.data?.code, query.data?.name)}
      actions={[
        canPack && {
          icon: 'search-outline',
          label: t('cases.search'),
          onPress: () => setIsSearching(true),
        },
      ]}
      headerContent={
        canPack && (
          <SegmentedControl
            isOnHeader
            segments={MODES.map(value => ({ value, label: t(`cases.${value}`) }))}
            value={mode}
            onChange={packing.setMode}
          />
        )
      }
      footer={canPack && <ScanListFooter scanner={scanner} confirmation={confirmation} />}>
      <ScanPanel scanner={scanner} />
      <CardList
        items={items}
        getKey={item => `${item.isPending}:${item.id}`}
        getGroup={item => String(item.isPending)}
        header={
          packing.refusalMessage ? <Notice tone="warning" message={packing.refusalMessage} /> : null
        }
        renderGroupHeader={({ isPending }) =>
          isPending ? (
            <Section
              title={t(isPacking ? 'cases.toPack' : 'cases.toUnpack')}
              action={{ label: t('actions.clear'), onPress: packing.clear }}
            />
          ) : (
            <Section
              title={t('cases.contents')}
              summary={t('itemCount', { count: contents.length })}
            />
          )
        }
        renderRow={item => <CaseContentRow asset={item} action={canPack && renderAction(item)} />}
        placeholder={
          <QueryContent query={query}>
            {() =>
              !isIndexReady ? (
                <Skeleton />
              ) : (
                <EmptyState
                  icon="briefcase-outline"
                  title={t('cases.emptyTitle')}
                  message={t('cases.emptyMessage')}
                />
              )
            }
          </QueryContent>
        }
      />
      {isSearching && (
        <AssetPickerSheet
          onSelect={asset =>
            packing.addScan({
              source: 'manual',
              tagValue: asset.code,
              asset: { ...asset, is_deleted: false },
            })
          }
          onClose={() => setIsSearching(false)}
        />
      )}
    </Page>
  );
}
