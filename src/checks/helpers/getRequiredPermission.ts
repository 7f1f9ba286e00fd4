import type { Permission } from '@/lib/workspace';
import type { CheckKind } from '@/sync/engine/model';

/** Returns the permission to scan in, finish and cancel a check of `kind`. */
export function getRequiredPermission(kind: CheckKind): Permission {
  return kind === 'inventory' ? 'manage_assets' : 'scan';
}
