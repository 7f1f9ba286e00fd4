import type { ReactElement } from 'react';

import type { FakeNfcControls } from '../fakes/nfc.fake';
import { PanelButton, PanelForm, PanelSection, PanelSwitch } from './PanelControls';

export function NfcSection({ nfc }: { nfc: FakeNfcControls }): ReactElement {
  return (
    <PanelSection title="NFC">
      <PanelForm
        label="Tag UID"
        submitLabel="Present"
        defaultValue="04A1B2C3D4E501"
        onSubmit={uid => nfc.presentTag(uid.toUpperCase())}
      />
      <PanelButton label="Fail the next write" onPress={() => nfc.failNextWrite()} />
      <PanelSwitch
        label="Turn NFC off"
        onChange={isOff => nfc.setAvailability(isOff ? 'disabled' : 'available')}
      />
    </PanelSection>
  );
}
