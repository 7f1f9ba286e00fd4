import type { ReactElement } from 'react';

import type { FakeConnectivityControls } from '../fakes/connectivity.fake';
import { PanelSection, PanelSwitch } from './PanelControls';

export function NetworkSection({
  connectivity,
}: {
  connectivity: FakeConnectivityControls;
}): ReactElement {
  return (
    <PanelSection title="Network">
      <PanelSwitch label="Offline" onChange={connectivity.setOffline} />
    </PanelSection>
  );
}
