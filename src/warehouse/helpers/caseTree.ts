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
  const assetsByCaseId = new Map<string | null | undefined, Asset[]>();
  for (const asset of [...contents].sort((left, right) => (left.code < right.code ? -1 : 1))) {
    const siblings = assetsByCaseId.get(asset.parent_case_id) ?? [];
    siblings.push(asset);
    assetsByCaseId.set(asset.parent_case_id, siblings);
  }

  function listContents(parentId: string, depth: number): (Asset & { depth: number })[] {
    return (assetsByCaseId.get(parentId) ?? []).flatMap(asset => [
      { ...asset, depth },
      ...listContents(asset.id, depth + 1),
    ]);
  }

  return listContents(caseId, 0);
}
