import { createView, decodeHex, encodeBigEndian, encodeHex, encodeLittleEndian } from '@/lib/bytes';
import type { TagRead, TagSelector } from '@/lib/ports/reader.port';
import { computeKermitCrc } from '@/lib/rfid/crc';
import { CSL_PROFILE } from '@/lib/rfid/drivers/profiles';

import { createPcWord } from '../../fakes/tagPopulation';
import { attemptAccess, BANKS_BY_CODE, type SimulatorFactory } from './scriptedBluetooth';

const COMMAND_END_HEADER = decodeHex('02 00 01 80 02 00 00 00 F5 8B 00 00');
const ABORT_REPLY = decodeHex('40 03 BF FC BF FC BF FC');
const MAX_DATA_SIZE = 118;

function encodeFrame(event: number, data: Iterable<number>, sequenceNumber = 0x82) {
  const payload = [...encodeBigEndian(event, 2), ...data];
  const header = [0xa7, 0xb3, payload.length, event >= 0xa000 ? 0xd9 : 0xc2, sequenceNumber, 0x9e];
  return [...header, ...encodeBigEndian(computeKermitCrc([...header, ...payload]), 2), ...payload];
}

function encodeInventoryPacket(reads: TagRead[]) {
  const body = reads.flatMap(({ epc, rssiDbm }) => {
    const rssiByte = Math.round(((rssiDbm + 106.98) / 6.02) * 8);
    return [...decodeHex(createPcWord(epc) + epc), rssiByte];
  });
  return [4, 0, 5, 0x80, ...encodeLittleEndian(body.length, 2), 0, 0, ...body];
}

function encodeAccessPacket(flags: number, tagError: number, hex: string) {
  const data = decodeHex(hex);
  const padding = new Uint8Array(data.length % 4);
  const wordCount = 3 + (data.length + padding.length) / 4;
  const header = [1, flags + padding.length * 0x40, 6, 0, wordCount, 0, 0, 0];
  return [...header, 0, 0, 0, 0, 0xc2, tagError, 0, 0, 0, 0, 0, 0, ...data, ...padding];
}

/** Splits `packet` into data frames that are numbered from `firstSequenceNumber`. */
export function encodeCs108Data(
  packet: ArrayLike<number>,
  firstSequenceNumber = 0,
  dataSize = MAX_DATA_SIZE
) {
  const bytes = Array.from(packet);
  return Array.from({ length: Math.ceil(bytes.length / dataSize) }, (_, index) => {
    const data = bytes.slice(index * dataSize, (index + 1) * dataSize);
    return encodeFrame(0x8100, data, (firstSequenceNumber + index) % 256);
  });
}

/** Frames of 24 data bytes make most packets span frames. */
export function encodeCs108Reads(reads: TagRead[]) {
  const packets = reads.flatMap(read => encodeInventoryPacket([read]));
  return encodeCs108Data(packets, 250, 24).flat();
}

export const createCs108Simulator: SimulatorFactory = (population, send) => {
  const registers = new Map<number, number>();
  let sequenceNumber = 0;
  let isInventoryRunning = false;
  let commandStatus = 0;

  const getRegister = (address: number) => registers.get(address) ?? 0;

  function sendPacket(packet: ArrayLike<number>) {
    const frames = encodeCs108Data(packet, sequenceNumber);
    sequenceNumber += frames.length;
    frames.forEach(frame => send(frame));
  }

  function getSelector(): TagSelector {
    const mask = [0, 1, 2, 3].flatMap(index => encodeLittleEndian(getRegister(0x805 + index), 4));
    const value = encodeHex(mask.slice(0, getRegister(0x804) / 8));
    return { bank: BANKS_BY_CODE[getRegister(0x802)], value };
  }

  function readTag() {
    const address = { bank: BANKS_BY_CODE[getRegister(0xa02)], wordOffset: getRegister(0xa03) };
    return population.readMemory(getSelector(), address, getRegister(0xa04));
  }

  function writeTag() {
    const words = Array.from({ length: getRegister(0xa04) }, (_, index) =>
      encodeBigEndian(getRegister(0xa09 + index), 2)
    );
    const wordOffset = getRegister(0xa03) + Math.floor(getRegister(0xa09) / 0x10000);
    const address = { bank: BANKS_BY_CODE[getRegister(0xa02)], wordOffset };
    population.writeMemory(getSelector(), address, encodeHex(words.flat()));
  }

  function runHostCommand(command: number) {
    if (command === 0x0f) {
      isInventoryRunning = true;
      return;
    }
    if (command === 0x10 || command === 0x11) {
      const { data, failure } = attemptAccess(command === 0x10 ? readTag : writeTag);
      if (failure === null) {
        sendPacket(encodeAccessPacket(0, 0, data));
      } else if (failure !== 'no_tag') {
        sendPacket(encodeAccessPacket(0x03, failure === 'locked' ? 4 : 3, ''));
      }
    }
    sendPacket([...COMMAND_END_HEADER, ...encodeLittleEndian(commandStatus, 4)]);
  }

  function handleRfidCommand(view: DataView) {
    if (view.getUint8(0) === 0x40) {
      isInventoryRunning = false;
      sendPacket(ABORT_REPLY);
    } else if (view.getUint16(2, true) === 0xf000) {
      runHostCommand(view.getUint32(4, true));
    } else {
      registers.set(view.getUint16(2, true), view.getUint32(4, true));
    }
  }

  return {
    profile: CSL_PROFILE,
    handleCommand(bytes) {
      const event = createView(bytes).getUint16(8);
      send(encodeFrame(event, [0]));
      if (event === 0x8002) {
        handleRfidCommand(createView(bytes.subarray(10)));
      } else if (event === 0xa002) {
        setInterval(() => send(encodeFrame(0xa000, encodeBigEndian(3971, 2))), 5000);
      }
    },
    runRound() {
      if (isInventoryRunning) {
        const selector = getRegister(0x801) === 0 ? undefined : getSelector();
        population.runInventory(selector).forEach(read => {
          sendPacket(encodeInventoryPacket([read]));
        });
      }
    },
    setCommandStatus: status => (commandStatus = status),
    getPowerDbm: () => getRegister(0x706) / 10,
    setTriggerPressed: isPressed => send(encodeFrame(isPressed ? 0xa102 : 0xa103, [])),
  };
};
