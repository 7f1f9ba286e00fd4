// Generated from server/openapi.json by `npm run generate`.

export const LIMITS = {
  BatchQuantity: { min: 1, max: 500 },
  CodeNumber: { min: 0, max: 999999999 },
  CodePrefix: { min: 0, max: 40 },
  DmxAddress: { min: 1, max: 512 },
  DmxFootprint: { min: 1, max: 512 },
  DmxUniverse: { min: 0, max: 63999 },
  LongText: { min: 0, max: 4000 },
  Name: { min: 1, max: 120 },
  NewPassword: { min: 8, max: 128 },
  PageSize: { min: 1, max: 1000 },
  PickQuantity: { min: 0, max: 1000000 },
  ShortText: { min: 0, max: 200 },
  VehicleCapacityKg: { min: 1, max: 100000 },
  VehiclePlate: { min: 1, max: 20 },
  AssetCode: { min: 1, max: 64 },
  BulkQuantity: { min: 0, max: 1000000 },
  Watts: { min: 0, max: 1000000 },
} as const;
