import type { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';

interface DemoModel {
  name: string;
  folderPath: [string, string];
  codePrefix: string;
  quantity: number;
  dayRate: number;
  weightKg: number;
  watts?: number;
  dmxFootprint?: number;
  shelf: string;
  isCase?: boolean;
}

// prettier-ignore
const MODELS: DemoModel[] = [
  { name: 'Spot 700 Profile', folderPath: ['Lighting', 'Moving heads'], codePrefix: 'MH-', quantity: 48, dayRate: 85, weightKg: 28, watts: 700, dmxFootprint: 32, shelf: 'Shelf B2' },
  { name: 'Wash 19×40 RGBW', folderPath: ['Lighting', 'Moving heads'], codePrefix: 'WS-', quantity: 36, dayRate: 60, weightKg: 18, watts: 760, dmxFootprint: 24, shelf: 'Shelf C1' },
  { name: 'Beam 380', folderPath: ['Lighting', 'Moving heads'], codePrefix: 'BM-', quantity: 24, dayRate: 55, weightKg: 21, watts: 500, dmxFootprint: 20, shelf: 'Shelf D4' },
  { name: 'LED par 18×12', folderPath: ['Lighting', 'LED pars'], codePrefix: 'PAR-', quantity: 60, dayRate: 12, weightKg: 4.5, watts: 200, dmxFootprint: 8, shelf: 'Shelf A1' },
  { name: 'Hazer 1500', folderPath: ['Lighting', 'Effects'], codePrefix: 'HZ-', quantity: 6, dayRate: 40, weightKg: 14, watts: 1500, shelf: 'Shelf E1' },
  { name: 'Line array 2×10"', folderPath: ['Sound', 'Speakers'], codePrefix: 'LA-', quantity: 32, dayRate: 70, weightKg: 26, watts: 900, shelf: 'Bay 2' },
  { name: 'Subwoofer 2×18"', folderPath: ['Sound', 'Speakers'], codePrefix: 'SUB-', quantity: 16, dayRate: 80, weightKg: 79, watts: 1800, shelf: 'Bay 3' },
  { name: 'Wireless mic handheld', folderPath: ['Sound', 'Microphones'], codePrefix: 'MIC-', quantity: 24, dayRate: 25, weightKg: 0.4, shelf: 'Cage 1' },
  { name: 'LED panel 3.9 mm', folderPath: ['Video', 'Panels'], codePrefix: 'LED-', quantity: 96, dayRate: 22, weightKg: 7.5, watts: 160, shelf: 'Bay 5' },
  { name: 'Truss 290 · 3 m', folderPath: ['Staging', 'Truss'], codePrefix: 'TR-', quantity: 40, dayRate: 15, weightKg: 17, shelf: 'Rack 1' },
  { name: 'Spot case', folderPath: ['Lighting', 'Cases'], codePrefix: 'CASE-', quantity: 4, dayRate: 0, weightKg: 34, shelf: 'Floor B', isCase: true },
];

const BULK_MODELS = [
  { name: 'DMX cable 10 m', bulk_quantity: 400, day_rate: '1.50', weight_kg: '0.6' },
  { name: 'Half coupler', bulk_quantity: 600, day_rate: '0.80', weight_kg: '0.5' },
];

const REPLACEMENT_VALUE_IN_DAY_RATES = 60;
const SPOTS_PER_CASE = 4;

export type AssetsByCode = Map<string, Schema<'Asset'>>;

export async function createStock(api: ApiClient): Promise<AssetsByCode> {
  const folderIds = new Map<string, string>();
  const assets: AssetsByCode = new Map();
  let universe = 1;
  for (const model of MODELS) {
    await createModel(api, model);
    const dmx = model.dmxFootprint ? { footprint: model.dmxFootprint, universe, address: 1 } : null;
    const body = {
      model: model.name,
      folder_id: await ensureFolders(api, folderIds, model.folderPath),
      quantity: model.quantity,
      code_prefix: model.codePrefix,
      shelf_location: model.shelf,
      is_case: model.isCase,
      dmx,
    };
    for (const asset of (await api.post('/assets/batch', { body })).items) {
      assets.set(asset.code, asset);
      universe = asset.dmx_universe === null ? universe : asset.dmx_universe + 1;
    }
  }
  for (const body of BULK_MODELS) {
    await api.post('/models', { body });
  }
  await linkRfidTags(api, assets);
  await packCases(api, assets);
  return assets;
}

export function getAssetId(assets: AssetsByCode, code: string): string {
  const asset = assets.get(code);
  if (asset === undefined) {
    throw new Error(`The demo stock has no asset with code ${code}`);
  }
  return asset.id;
}

async function createModel(api: ApiClient, model: DemoModel): Promise<void> {
  const body = {
    name: model.name,
    day_rate: String(model.dayRate),
    replacement_value: String(model.dayRate * REPLACEMENT_VALUE_IN_DAY_RATES),
    weight_kg: String(model.weightKg),
    watts: model.watts,
  };
  await api.post('/models', { body });
}

/** Returns the id of the last folder of `path`. */
async function ensureFolders(
  api: ApiClient,
  folderIds: Map<string, string>,
  path: string[]
): Promise<string | null> {
  let parentId: string | null = null;
  for (const name of path) {
    const body: Schema<'FolderInput'> = { name, parent_id: parentId };
    parentId = folderIds.get(name) ?? (await api.post('/folders', { body })).id;
    folderIds.set(name, parentId);
  }
  return parentId;
}

/** Tags the moving heads. An EPC ends in the asset's number: `MH-0007` has `3034…0007`. */
async function linkRfidTags(api: ApiClient, assets: AssetsByCode): Promise<void> {
  for (const { id, code } of assets.values()) {
    if (code.startsWith('MH-')) {
      const body = { rfid_epc: `3034${code.slice(3).padStart(20, '0')}` };
      await api.put('/assets/{id}/rfid-tag', { path: { id }, body });
    }
  }
}

async function packCases(api: ApiClient, assets: AssetsByCode): Promise<void> {
  const spots = [...assets.values()].filter(asset => asset.code.startsWith('MH-'));
  for (const { id } of [...assets.values()].filter(asset => asset.is_case)) {
    const asset_ids = spots.splice(-SPOTS_PER_CASE).map(spot => spot.id);
    await api.post('/assets/{id}/pack', { path: { id }, body: { asset_ids } });
  }
}
