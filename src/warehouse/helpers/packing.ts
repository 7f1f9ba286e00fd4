export type PackMode = 'pack' | 'unpack';
export type PackRefusal = 'alreadyInside' | 'notInside' | 'enclosesCase';

interface CaseIndex {
  getAsset(id: string): { parent_case_id?: string | null } | undefined;
}

/** Returns why scanning `assetId` changes nothing in the case `caseId`, or `null` if it does. */
export function findPackRefusal(
  index: CaseIndex,
  mode: PackMode,
  caseId: string,
  assetId: string
): PackRefusal | null {
  const isInside = listEnclosingCaseIds(index, assetId).has(caseId);
  if (mode === 'unpack') {
    return isInside ? null : 'notInside';
  }
  if (assetId === caseId || listEnclosingCaseIds(index, caseId).has(assetId)) {
    return 'enclosesCase';
  }
  // A reader also reads what is in an inner case, and that must stay there.
  return isInside ? 'alreadyInside' : null;
}

/** Drops each asset that is inside another of `assetIds`, because it travels with that case. */
export function keepOutermost(index: CaseIndex, assetIds: string[]): string[] {
  const scannedIds = new Set(assetIds);
  return assetIds.filter(
    id => ![...listEnclosingCaseIds(index, id)].some(caseId => scannedIds.has(caseId))
  );
}

function listEnclosingCaseIds(index: CaseIndex, assetId: string): Set<string> {
  const caseIds = new Set<string>();
  let caseId = index.getAsset(assetId)?.parent_case_id;
  // A catch-up in progress can briefly show two cases inside each other.
  while (caseId && !caseIds.has(caseId)) {
    caseIds.add(caseId);
    caseId = index.getAsset(caseId)?.parent_case_id;
  }
  return caseIds;
}
