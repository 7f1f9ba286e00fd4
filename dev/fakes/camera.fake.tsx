import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Subject } from 'rxjs';

import type { CameraAccess, CameraPort, CameraViewProps } from '@/lib/ports/camera.port';

import type { Fake } from './fake';
import { FakeViewfinder } from './FakeViewfinder';

export interface FakeCameraControls {
  setAccess(access: CameraAccess): void;
  /** Whether a view is scanning. A code shown at another time is not read. */
  isActive(): boolean;
  /** Delivers one frame that contains `value`. */
  showCode(value: string): void;
}

export function createFakeCamera(): Fake<CameraPort, FakeCameraControls> {
  const codes$ = new Subject<string>();
  let access: CameraAccess = 'granted';

  function FakeCameraView({ isActive, isTorchOn, onCodeRead }: CameraViewProps): ReactElement {
    const [visibleCode, setVisibleCode] = useState<string | null>(null);
    const reportCode = useEffectEvent(onCodeRead);

    useEffect(() => {
      if (!isActive) {
        return;
      }
      const subscription = codes$.subscribe(value => {
        setVisibleCode(value);
        reportCode(value);
      });
      return () => subscription.unsubscribe();
    }, [isActive]);

    return <FakeViewfinder code={isActive ? visibleCode : null} isTorchOn={isTorchOn} />;
  }

  return {
    port: { requestAccess: async () => access, hasTorch: async () => true, View: FakeCameraView },
    controls: {
      setAccess(value) {
        access = value;
      },
      isActive: () => codes$.observed,
      showCode: value => codes$.next(value),
    },
  };
}
