import { groupBy } from '@/helpers/groupBy';

interface PackedAsset {
  id: string;
  code: string;
  parent_case_id?: string | null;
}

/** Orders a case's `contents` by code, with each inner case followed by what it holds. */
export function flattenCaseTree<Asset extends PackedAsset>(
  caseId: string,
  contents: Asset[]
): (Asset & { depth: number })[] {
  const sortedContents = [...contents].sort((left, right) => (left.code < right.code ? -1 : 1));
  const assetsByCaseId = groupBy(sortedContents, asset => asset.parent_case_id);

  function listContents(parentId: string, depth: number): (Asset & { depth: number })[] {
    return (assetsByCaseId.get(parentId) ?? []).flatMap(asset => [
      { ...asset, depth },
      ...listContents(asset.id, depth + 1),
    ]);
  }

  return listContents(caseId, 0);
}
