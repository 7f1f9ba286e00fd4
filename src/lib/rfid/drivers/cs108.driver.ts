import { buffer, filter, map, mergeMap, type Observable, Subject, zip } from 'rxjs';

import type { ByteTransport } from '@/lib/ports/bluetooth.port';
import { type PowerRange, TagAccessError } from '@/lib/ports/reader.port';
import { sleep } from '@/lib/sleep';

import { createCommandChannel } from '../commandChannel';
import type { DriverSession, ReaderDriver } from '../readerDriver';
import {
  type Cs108Frame,
  decodeBatteryPercent,
  encodeFrame,
  EVENT,
  parseFrame,
} from './cs108.codec';
import {
  ABORT,
  encodeAccessSetup,
  encodeFindSetup,
  encodeInventorySetup,
  encodePower,
  encodeRadioSetup,
  encodeRegisterWrite,
  encodeWriteSetup,
  HOST_COMMAND,
  REGISTER,
  type RfidCommand,
} from './cs108.commands';
import { type Cs108Packet, decodePackets } from './cs108.packets';
import { CSL_PROFILE } from './profiles';

const POWER_RANGE: PowerRange = { minDbm: 0, maxDbm: 30 };
/** The vendor requires these delays after powering the RFID module on and after an abort. */
const POWER_ON_DELAY_MS = 3000;
const ABORT_DELAY_MS = 2000;

function assertAccepted({ event, data }: Cs108Frame): void {
  if (data[0] !== 0) {
    throw new Error(`The CS108 rejected event 0x${event.toString(16)} with status ${data[0]}`);
  }
}

/** A command ends with a status other than 0 when, for example, the reader is too hot. */
function assertNoHardwareFault(packets: Cs108Packet[]): void {
  const status = packets.find(packet => packet.kind === 'command_end')?.status;
  if (status) {
    throw new Error(`The CS108 ended a command with status 0x${status.toString(16)}`);
  }
}

async function openSession(transport: ByteTransport): Promise<DriverSession | null> {
  const channel = createCommandChannel(transport, parseFrame);
  const packets$ = new Subject<Cs108Packet>();
  decodePackets(channel.frames$).subscribe(packets$);
  let abortDelay = Promise.resolve();
  let isInventorySetUp = false;
  let isReading = false;

  function observeEvents(...events: number[]): Observable<Cs108Frame> {
    return channel.frames$.pipe(filter(frame => events.includes(frame.event)));
  }

  async function sendEvent(event: number, data: number[] = []): Promise<void> {
    assertAccepted(await channel.request(encodeFrame(event, data), observeEvents(event)));
  }

  async function sendCommands(commands: RfidCommand[]): Promise<void> {
    await abortDelay;
    for (const command of commands) {
      await sendEvent(EVENT.rfidCommand, command);
    }
  }

  /** Resolves to the packets that `command` produced, up to the first of kind `lastKind`. */
  async function runCommand(
    command: RfidCommand,
    lastKind: Cs108Packet['kind']
  ): Promise<Cs108Packet[]> {
    const lastPacket$ = packets$.pipe(filter(packet => packet.kind === lastKind));
    const [reply, packets] = await channel.request(
      encodeFrame(EVENT.rfidCommand, command),
      zip(observeEvents(EVENT.rfidCommand), packets$.pipe(buffer(lastPacket$)))
    );
    assertAccepted(reply);
    return packets;
  }

  async function runHostCommand(setup: RfidCommand[], hostCommand: number): Promise<Cs108Packet[]> {
    isInventorySetUp = false;
    await sendCommands(setup);
    return runCommand(encodeRegisterWrite(REGISTER.HST_CMD, hostCommand), 'command_end');
  }

  async function accessTag(setup: RfidCommand[], hostCommand: number): Promise<string> {
    const packets = await runHostCommand(setup, hostCommand);
    const access = packets.find(packet => packet.kind === 'access');
    if (access === undefined) {
      assertNoHardwareFault(packets);
      throw new TagAccessError('no_tag');
    }
    if (access.failure !== null) {
      throw new TagAccessError(access.failure);
    }
    return access.data;
  }

  async function stopReading(): Promise<void> {
    await runCommand(ABORT, 'abort_reply');
    isReading = false;
    abortDelay = sleep(ABORT_DELAY_MS);
  }

  async function startReading(epc?: string): Promise<void> {
    // Registers persist, so skipping the setup shortens the delay after a trigger press.
    if (epc !== undefined || !isInventorySetUp) {
      isInventorySetUp = false;
      await sendCommands(epc === undefined ? encodeInventorySetup() : encodeFindSetup(epc));
      isInventorySetUp = epc === undefined;
    }
    await sendCommands([encodeRegisterWrite(REGISTER.HST_CMD, HOST_COMMAND.inventory)]);
    isReading = true;
  }

  if (!(await channel.probe(encodeFrame(EVENT.triggerState), observeEvents(EVENT.triggerState)))) {
    return null;
  }
  await sendEvent(EVENT.rfidPowerOn);
  await sleep(POWER_ON_DELAY_MS);
  await stopReading();
  await runHostCommand(encodeRadioSetup(POWER_RANGE.maxDbm), HOST_COMMAND.applyProfile);
  // By default, releasing the trigger would abort a write in progress.
  await sendEvent(EVENT.setAbortOnRelease, [0]);
  await sendEvent(EVENT.startBatteryReports);

  return {
    powerRange: POWER_RANGE,
    isTriggerPressed$: observeEvents(EVENT.triggerPressed, EVENT.triggerReleased).pipe(
      map(frame => frame.event === EVENT.triggerPressed)
    ),
    reads$: packets$.pipe(mergeMap(packet => (packet.kind === 'inventory' ? packet.reads : []))),
    batteryPercent$: observeEvents(EVENT.batteryVoltage).pipe(
      map(frame => decodeBatteryPercent(frame.data, isReading)),
      filter(percent => percent !== null)
    ),
    startReading,
    stopReading,
    setPower: powerDbm => sendCommands([encodePower(powerDbm)]),
    playBeep: null,
    readMemory: (selector, address, wordCount) =>
      accessTag(encodeAccessSetup(selector, address, wordCount), HOST_COMMAND.read),
    async writeMemory(selector, address, data) {
      await accessTag(encodeWriteSetup(selector, address, data), HOST_COMMAND.write);
    },
  };
}

export const cs108Driver: ReaderDriver = {
  model: { id: 'csl-cs108', name: 'CSL CS108', hasTrigger: true },
  profiles: [CSL_PROFILE],
  openSession,
};
