// Generated from server/openapi.json by `npm run generate`.

export const LIMITS = {
  LongText: { min: 0, max: 4000 },
  Name: { min: 1, max: 120 },
  NewPassword: { min: 8, max: 128 },
  PageSize: { min: 1, max: 1000 },
  ShortText: { min: 0, max: 200 },
} as const;
