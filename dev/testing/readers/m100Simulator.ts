import { createView, decodeHex, encodeBigEndian, encodeHex } from '@/lib/bytes';
import type { TagRead, TagSelector } from '@/lib/ports/reader.port';
import { computeChecksum, type Delimiters } from '@/lib/rfid/drivers/m100.codec';
import { NORDIC_UART_PROFILE } from '@/lib/rfid/drivers/profiles';
import { computeTagCrc } from '@/lib/rfid/gen2';

import { createPcWord } from '../../fakes/tagPopulation';
import { attemptAccess, BANKS_BY_CODE, type SimulatorFactory } from './scriptedBluetooth';

/** Lower than the driver's nominal maximum, in hundredths of a dBm. */
const BOARD_MAX_POWER = 2400;
const ROUNDS_PER_COMMAND = 150;
const TAG_REPLY = decodeHex('0E 3400 30751FEB705C5904E3D50D70');
const READ_ERRORS = { no_tag: 0x09, failed: 0xa0, memory_overrun: 0xa3, locked: 0xa4 };
const WRITE_ERRORS = { no_tag: 0x10, failed: 0xb0, memory_overrun: 0xb3, locked: 0xb4 };

function encodeFrame({ start, end }: Delimiters, type: number, code: number, data: number[]) {
  const body = [type, code, ...encodeBigEndian(data.length, 2), ...data];
  return [start, ...body, computeChecksum(body), end];
}

export function encodeM100Reads(delimiters: Delimiters, reads: TagRead[]) {
  return reads.flatMap(({ epc, rssiDbm }) => {
    const reply = decodeHex(createPcWord(epc) + epc);
    const crc = encodeBigEndian(computeTagCrc(reply), 2);
    return encodeFrame(delimiters, 2, 0x22, [...Uint8Array.of(rssiDbm), ...reply, ...crc]);
  });
}

export function createM100Simulator(delimiters: Delimiters): SimulatorFactory {
  return (population, send) => {
    let selector: TagSelector = { bank: 'epc', value: '' };
    let isInventorySelective = false;
    let isAsleep = true;
    let power = 2000;
    let remainingRoundCount = 0;

    const reply = (code: number, data: number[]) => send(encodeFrame(delimiters, 1, code, data));

    function accessTag(code: number, parameters: Uint8Array) {
      const view = createView(parameters);
      const address = { bank: BANKS_BY_CODE[parameters[4]], wordOffset: view.getUint16(5) };
      const { data, failure } = attemptAccess(() =>
        code === 0x39
          ? population.readMemory(selector, address, view.getUint16(7))
          : population.writeMemory(selector, address, encodeHex(parameters.subarray(9)))
      );
      if (failure === null) {
        reply(code, [...TAG_REPLY, ...decodeHex(data || '00')]);
      } else {
        reply(0xff, [(code === 0x39 ? READ_ERRORS : WRITE_ERRORS)[failure]]);
      }
    }

    function runCommand(code: number, parameters: Uint8Array) {
      switch (code) {
        case 0x0c:
          selector = {
            bank: BANKS_BY_CODE[parameters[0]],
            value: encodeHex(parameters.subarray(7)),
          };
          isInventorySelective = false;
          return reply(code, [0]);
        case 0x12:
          isInventorySelective = parameters[0] === 0;
          return reply(0x0c, [0]);
        case 0x27:
          remainingRoundCount = ROUNDS_PER_COMMAND;
          return;
        case 0x28:
          remainingRoundCount = 0;
          reply(0xff, [0x15]);
          return reply(code, [0]);
        case 0x39:
        case 0x49:
          return accessTag(code, parameters);
        case 0xb6:
          power = Math.min(BOARD_MAX_POWER, createView(parameters).getUint16(0));
          return reply(code, [0]);
        case 0xb7:
          return reply(code, encodeBigEndian(power, 2));
        default:
          return reply(code, [0]);
      }
    }

    return {
      profile: NORDIC_UART_PROFILE,
      handleCommand(bytes) {
        if (bytes[0] !== delimiters.start) {
          return;
        }
        if (!isAsleep) {
          runCommand(bytes[2], bytes.subarray(5, -2));
        }
        isAsleep = false;
      },
      runRound() {
        if (remainingRoundCount > 0) {
          remainingRoundCount -= 1;
          const reads = population.runInventory(isInventorySelective ? selector : undefined);
          send(encodeM100Reads(delimiters, reads));
        }
      },
      getPowerDbm: () => power / 100,
    };
  };
}
