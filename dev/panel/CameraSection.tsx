import type { ReactElement } from 'react';

import type { FakeCameraControls } from '../fakes/camera.fake';
import { PanelForm, PanelSection, PanelSwitch } from './PanelControls';

export function CameraSection({ camera }: { camera: FakeCameraControls }): ReactElement {
  return (
    <PanelSection title="Camera">
      <PanelForm label="Code or label link" submitLabel="Show" onSubmit={camera.showCode} />
      <PanelSwitch
        label="Deny permission"
        onChange={isDenied => camera.setAccess(isDenied ? 'denied' : 'granted')}
      />
    </PanelSection>
  );
}
