import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface CameraViewProps {
  /** The camera is released while this is `false`. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a code, so one label is reported many times a second. */
  onCodeRead: (value: string) => void;
  onError: (error: Error) => void;
}

export interface CameraPort {
  /** Prompts for permission when the user has not decided yet. */
  requestAccess(): Promise<CameraAccess>;
  hasTorch(): Promise<boolean>;
  /** Fills its parent with the preview of the back camera. */
  View: ComponentType<CameraViewProps>;
}
