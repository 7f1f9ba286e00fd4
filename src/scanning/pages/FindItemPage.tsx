import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { EmptyState } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { joinDetails } from '@/helpers/text';
import { usePermission } from '@/lib/workspace';
import { type ScreenProps } from '@/navigation/routes';
import { PALETTES } from '@/theme/palette';
import { PaletteScope } from '@/theme/PaletteScope';

import { useSelectedAssets } from '../hooks/useSelectedAssets';
import { LastKnownLocation } from './ui/LastKnownLocation';
import { TagSearch } from './ui/TagSearch';

/** The search is dark in both themes, so that the gauge reads at arm's length. */
const SEARCH_PALETTE = {
  ...PALETTES.dark,
  background: PALETTES.dark.header,
  card: PALETTES.dark.border,
};

export function FindItemPage({ route, navigation }: ScreenProps<'FindItem'>): ReactElement {
  const { assetId } = route.params;
  const { t } = useTranslation('hardware');
  const canWriteTags = usePermission('manage_assets');
  const query = useSelectedAssets([assetId]);
  const asset = query.data?.[0];
  if (asset?.rfid_epc) {
    return (
      <PaletteScope palette={SEARCH_PALETTE} className="flex-1">
        <TagSearch asset={asset} epc={asset.rfid_epc} />
      </PaletteScope>
    );
  }
  return (
    <ScrollPage title={t('find.title')} subtitle={joinDetails(asset?.name, asset?.code)}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="radio-outline"
            title={t('find.noTag.title')}
            message={t('find.noTag.message')}>
            {canWriteTags && (
              <Button
                label={t('find.noTag.write')}
                onPress={() =>
                  navigation.navigate('WriteTags', { assetIds: [assetId], method: 'rfid' })
                }
              />
            )}
          </EmptyState>
        )}
      </QueryContent>
      {asset && <LastKnownLocation asset={asset} />}
    </ScrollPage>
  );
}
