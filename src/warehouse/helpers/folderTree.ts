import { groupBy } from '@/helpers/groupBy';
import type { Schema } from '@/lib/api/types';

export type Folder = Schema<'Folder'>;

export interface FolderNode extends Folder {
  /** 0 for a top-level folder. */
  depth: number;
  /** The folder and its ancestors, from the top level down. */
  path: Folder[];
}

/** Returns the folders in tree order: each one is followed by its descendants. */
export function flattenFolderTree(folders: Folder[]): FolderNode[] {
  const childrenByParentId = groupBy(folders, folder => folder.parent_id);

  function listDescendants(parentId: string | null, ancestors: Folder[]): FolderNode[] {
    return (childrenByParentId.get(parentId) ?? []).flatMap(folder => {
      const path = [...ancestors, folder];
      return [{ ...folder, depth: ancestors.length, path }, ...listDescendants(folder.id, path)];
    });
  }

  return listDescendants(null, []);
}

/** Returns whether `node` is the folder `rootId` or one of its descendants. */
export function isInSubtree(node: FolderNode, rootId: string | undefined): boolean {
  return node.path.some(folder => folder.id === rootId);
}

export function formatFolderPath(path: Pick<Folder, 'name'>[]): string {
  return path.map(folder => folder.name).join(' / ');
}
