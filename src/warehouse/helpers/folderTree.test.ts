import { flattenFolderTree, formatFolderPath, isInSubtree } from './folderTree';

const createFolder = (id: string, parent_id: string | null) => ({
  id,
  name: id,
  parent_id,
  asset_count: 0,
  revision: 1,
});

const nodes = flattenFolderTree([
  createFolder('Effects', 'Lighting'),
  createFolder('Hazers', 'Effects'),
  createFolder('Lighting', null),
  createFolder('Sound', null),
]);

test('flattenFolderTree lists each folder before its descendants', () => {
  expect(nodes.map(node => formatFolderPath(node.path))).toEqual([
    'Lighting',
    'Lighting / Effects',
    'Lighting / Effects / Hazers',
    'Sound',
  ]);
});

test('isInSubtree matches the root and its descendants only', () => {
  expect(nodes.filter(node => isInSubtree(node, 'Effects')).map(node => node.id)).toEqual([
    'Effects',
    'Hazers',
  ]);
});
