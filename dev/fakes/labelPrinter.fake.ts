import { BehaviorSubject, concat, NEVER, type Observable, of } from 'rxjs';

import type { BluetoothAccess } from '@/lib/ports/bluetooth.port';
import {
  type LabelPrinterPort,
  PrinterError,
  type PrinterFault,
  type RasterLabel,
} from '@/lib/ports/labelPrinter.port';

import type { Fake } from './fake';

const FAKE_PRINTER = { id: 'simulated-printer', name: 'Simulated printer', serviceUuids: [] };

export interface FakePrinterControls {
  /** Emits every label printed so far, on subscription and after each label. */
  printedLabels$: Observable<RasterLabel[]>;
  getPrintedLabels(): RasterLabel[];
  setAccess(access: BluetoothAccess): void;
  /** Fails one label with `fault`, after `labelCount` more labels have printed. */
  failAfter(labelCount: number, fault?: PrinterFault): void;
}

export function createFakePrinter(): Fake<LabelPrinterPort, FakePrinterControls> {
  const printedLabels$ = new BehaviorSubject<RasterLabel[]>([]);
  let access: BluetoothAccess = 'granted';
  let failure: { labelIndex: number; fault: PrinterFault } | null = null;

  async function printLabel(label: RasterLabel): Promise<void> {
    if (failure?.labelIndex === printedLabels$.value.length) {
      const { fault } = failure;
      failure = null;
      throw new PrinterError(fault);
    }
    printedLabels$.next([...printedLabels$.value, label]);
  }

  return {
    port: {
      requestAccess: async () => access,
      discoverPrinters: () => concat(of(FAKE_PRINTER), NEVER),
      async connect() {
        if (access !== 'granted') {
          throw new PrinterError(access);
        }
        return { printLabel, disconnect: async () => undefined };
      },
    },
    controls: {
      printedLabels$,
      getPrintedLabels: () => printedLabels$.value,
      setAccess(value) {
        access = value;
      },
      failAfter(labelCount, fault = 'paper_out') {
        failure = { labelIndex: printedLabels$.value.length + labelCount, fault };
      },
    },
  };
}
