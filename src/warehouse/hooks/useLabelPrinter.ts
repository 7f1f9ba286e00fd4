import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/lib/ports/adapters';
import { drawLabel, type LabelContent, LAYOUT_SIZES } from '@/lib/printing/layouts/layouts';

import type { LabelSettings } from './useLabelSettings';

export interface LabelPrinter {
  isPrinting: boolean;
  /** Why the last job stopped. */
  error: unknown;
  /** Resolves to whether every label printed. The rasteriser's `Surface` must be mounted. */
  printLabels(labels: LabelContent[], onPrinted?: (label: LabelContent) => void): Promise<boolean>;
  /** Stops after the label in progress. */
  stopPrinting(): void;
}

/** Connects for each job, so that other phones can use the printer between jobs. */
export function useLabelPrinter(settings: LabelSettings): LabelPrinter {
  const { printer, rasterizer, device } = useAdapters();
  const [isPrinting, setIsPrinting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const jobRef = useRef<AbortController | null>(null);
  useEffect(() => () => jobRef.current?.abort(), []);

  async function sendLabels(
    deviceId: string,
    labels: LabelContent[],
    signal: AbortSignal,
    onPrinted?: (label: LabelContent) => void
  ): Promise<boolean> {
    const { layout, language, resolution } = settings;
    const connection = await printer.connect(deviceId, language);
    try {
      for (const label of labels) {
        if (signal.aborted) {
          return false;
        }
        const bitmap = await rasterizer.rasterize(drawLabel(layout, label, resolution));
        await connection.printLabel({ ...LAYOUT_SIZES[layout], bitmap });
        onPrinted?.(label);
      }
      return true;
    } finally {
      await connection.disconnect();
    }
  }

  return {
    isPrinting,
    error,
    async printLabels(labels, onPrinted) {
      if (jobRef.current !== null || settings.printer === null) {
        return false;
      }
      jobRef.current = new AbortController();
      const allowSleep = device.keepScreenAwake();
      setIsPrinting(true);
      setError(null);
      try {
        return await sendLabels(settings.printer.id, labels, jobRef.current.signal, onPrinted);
      } catch (failure) {
        setError(failure);
        return false;
      } finally {
        jobRef.current = null;
        allowSleep();
        setIsPrinting(false);
      }
    },
    stopPrinting: () => jobRef.current?.abort(),
  };
}
