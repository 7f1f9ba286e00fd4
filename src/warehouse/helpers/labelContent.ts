import type { TFunction } from 'i18next';

import { groupBy } from '@/helpers/groupBy';
import type { Schema } from '@/lib/api/types';
import type { CaseContents, LabelContent } from '@/lib/printing/layouts/layouts';
import type { IndexedAsset } from '@/sync/engine/model';

import { formatDmxAddress, getDmxPatch } from './dmx';

type LabelCompany = Pick<Schema<'Company'>, 'name' | 'asset_link_prefix'>;

/** The labels that are printed together. `caseId` is `null` for the assets in no case. */
export interface LabelGroup {
  caseId: string | null;
  assets: IndexedAsset[];
}

/** The value of an asset's QR code and NFC tag. */
export function getAssetLink(company: LabelCompany, assetId: string): string {
  return company.asset_link_prefix + assetId;
}

function summarizeContents(assets: IndexedAsset[], t: TFunction<'labels'>): CaseContents {
  return {
    heading: t('content.contents', { count: assets.length }),
    rows: [...groupBy(assets, asset => asset.model)]
      .map(([name, units]) => ({ name, quantity: units.length }))
      .sort(
        (a, b) =>
          b.quantity - a.quantity || a.name.localeCompare(b.name, undefined, { numeric: true })
      ),
    describeOverflow: count => t('content.more', { count }),
  };
}

export function createLabelContent(
  asset: IndexedAsset,
  caseContents: IndexedAsset[],
  company: LabelCompany,
  t: TFunction<'labels'>
): LabelContent {
  const dmxPatch = getDmxPatch(asset);
  const details = [
    dmxPatch && t('content.dmx', { address: formatDmxAddress(dmxPatch) }),
    asset.model !== asset.name && asset.model,
    asset.serial && t('content.serial', { serial: asset.serial }),
    asset.shelf_location,
  ];
  return {
    link: getAssetLink(company, asset.id),
    code: asset.code,
    name: asset.name,
    companyName: company.name,
    details: details.flatMap(detail => detail || []),
    contents: caseContents.length > 0 ? summarizeContents(caseContents, t) : null,
  };
}

/** Puts each case first in its own group, and the assets that are in no case last. */
export function groupByCase(assets: IndexedAsset[]): LabelGroup[] {
  const groups = groupBy(assets, asset =>
    asset.is_case ? asset.id : (asset.parent_case_id ?? null)
  );
  return [...groups]
    .map(([caseId, members]) => ({
      caseId,
      assets: [
        ...members.filter(asset => asset.is_case),
        ...members.filter(asset => !asset.is_case),
      ],
    }))
    .sort((a, b) => Number(a.caseId === null) - Number(b.caseId === null));
}
