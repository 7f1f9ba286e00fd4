import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import type { AssetSummary } from '@/warehouse/helpers/assetSummary';

import { AssetRow } from './AssetRow';

const INDENT = 14;

interface CaseContentRowProps {
  asset: AssetSummary & { depth: number };
  action?: ReactNode;
}

/** An asset inside a case, indented by the number of inner cases around it. */
export function CaseContentRow({ asset, action }: CaseContentRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={{ paddingLeft: INDENT * asset.depth }}>
      <AssetRow
        asset={asset}
        detail={asset.is_case ? undefined : ''}
        trailing={action ? null : undefined}
        action={action}
        onPress={() => navigation.push('Asset', { id: asset.id })}
      />
    </View>
  );
}
