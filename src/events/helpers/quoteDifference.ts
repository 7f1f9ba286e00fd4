import type { Schema } from '@/lib/api/types';

type PickListModel = Schema<'PickListModel'>;

/**
 * Picked minus quoted, for an event that has a quote. A unit in maintenance cannot meet the quote,
 * and a case that the quote omits is packaging.
 */
export function getQuoteDifference(model: PickListModel): number {
  return model.quoted_count === null
    ? model.picked_count - model.case_count
    : model.picked_count - model.maintenance_count - model.quoted_count;
}

export function sumQuoteDifferences(models: PickListModel[]): {
  shortCount: number;
  extraCount: number;
} {
  const differences = models.map(getQuoteDifference);
  return {
    shortCount: differences.reduce((sum, difference) => sum + Math.max(-difference, 0), 0),
    extraCount: differences.reduce((sum, difference) => sum + Math.max(difference, 0), 0),
  };
}

/** Returns the request that brings each short model up to its quoted count. */
export function listMissingQuantities(models: PickListModel[]): Schema<'PickModelInput'>[] {
  return models
    .filter(model => getQuoteDifference(model) < 0)
    .map(model => ({
      model_id: model.model_id,
      quantity: (model.is_bulk ? model.picked_count : 0) - getQuoteDifference(model),
    }));
}
