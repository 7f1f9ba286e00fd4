import type { ReactElement } from 'react';

import { parseWedgeRecord } from '@/lib/rfid/keyboardWedge';

import type { FakeKeyboardControls } from '../fakes/keyboard.fake';
import type { FakeReaderControls } from '../fakes/reader.fake';
import { PanelButton, PanelForm, PanelSection, PanelSwitch } from './PanelControls';

const RSSI_STEP_DB = 8;

interface ReaderSectionProps {
  reader: FakeReaderControls;
  keyboard: FakeKeyboardControls;
}

export function ReaderSection({ reader, keyboard }: ReaderSectionProps): ReactElement {
  function placeTags(input: string): void {
    const epcs = input.split(/[\s,]+/).flatMap(text => parseWedgeRecord(text).epc ?? []);
    reader.setTags(epcs.map(epc => ({ epc })));
  }

  function placeBlankTag(): void {
    reader.setTags([{ epc: `E200${Date.now().toString().padStart(20, '0')}` }]);
  }

  function changeRssi(differenceDb: number): void {
    reader.setTags(reader.getTags().map(tag => ({ ...tag, rssiDbm: tag.rssiDbm + differenceDb })));
  }

  return (
    <PanelSection title="RFID reader">
      <PanelSwitch label="Hold the trigger" onChange={reader.setTriggerPressed} />
      <PanelForm label="EPCs in range" submitLabel="Place" onSubmit={placeTags} />
      <PanelButton label="Place one blank tag" onPress={placeBlankTag} />
      <PanelButton label="Remove all tags" onPress={() => reader.setTags([])} />
      <PanelButton label="Move closer" onPress={() => changeRssi(RSSI_STEP_DB)} />
      <PanelButton label="Move away" onPress={() => changeRssi(-RSSI_STEP_DB)} />
      <PanelButton label="Fail the next RFID write" onPress={() => reader.failNextWrite()} />
      <PanelButton
        label="Read back a wrong TID"
        onPress={() => reader.failNextWrite('tid_mismatch')}
      />
      <PanelButton label="Drop the link" onPress={reader.dropLink} />
      <PanelSwitch label="Refuse connections" onChange={isOn => reader.setReachable(!isOn)} />
      <PanelSwitch
        label="Deny Bluetooth"
        onChange={isOn => reader.setAccess(isOn ? 'denied' : 'granted')}
      />
      <PanelForm label="Keyboard-mode scan" submitLabel="Type" onSubmit={keyboard.typeRecord} />
    </PanelSection>
  );
}
