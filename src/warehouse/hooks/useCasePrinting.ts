import { useState } from 'react';

import type { LabelContent } from '@/lib/printing/layouts/layouts';
import type { IndexedAsset } from '@/sync/engine/model';
import type { LabelGroup } from '@/warehouse/helpers/labelContent';

import { type LabelPrinter, useLabelPrinter } from './useLabelPrinter';
import type { LabelSettings } from './useLabelSettings';

export interface CasePrinting extends Omit<LabelPrinter, 'printLabels'> {
  countPrinted(group: LabelGroup): number;
  /** Prints the labels of `group` that are left, or all of them again when none is. */
  printGroup(group: LabelGroup): Promise<boolean>;
}

/** Remembers which labels have printed, so that a job continues where it stopped. */
export function useCasePrinting(
  settings: LabelSettings,
  createLabel: (asset: IndexedAsset) => LabelContent
): CasePrinting {
  const { printLabels, ...printer } = useLabelPrinter(settings);
  const [printedKeys, setPrintedKeys] = useState<ReadonlySet<string>>(new Set());
  const getKey = ({ code }: { code: string }): string => `${settings.layout}:${code}`;

  return {
    ...printer,
    countPrinted: group => group.assets.filter(asset => printedKeys.has(getKey(asset))).length,
    printGroup({ assets }) {
      const unprinted = assets.filter(asset => !printedKeys.has(getKey(asset)));
      const queue = unprinted.length > 0 ? unprinted : assets;
      const queuedKeys = new Set(queue.map(getKey));
      setPrintedKeys(keys => new Set([...keys].filter(key => !queuedKeys.has(key))));
      return printLabels(queue.map(createLabel), label =>
        setPrintedKeys(keys => new Set(keys).add(getKey(label)))
      );
    },
  };
}
