/** The CS108's RFID module is controlled by 8-byte commands, most of which write a register. */
import { createView, decodeHex, encodeLittleEndian } from '@/lib/bytes';
import type { MemoryAddress, TagSelector } from '@/lib/ports/reader.port';

import { BANK_CODES, createSelectMask } from '../gen2';

export type RfidCommand = number[];

/** Named as in the vendor's specification. */
export const REGISTER = {
  ANT_CYCLES: 0x0700,
  ANT_PORT_SEL: 0x0701,
  ANT_PORT_POWER: 0x0706,
  TAGMSK_DESC_SEL: 0x0800,
  TAGMSK_DESC_CFG: 0x0801,
  TAGMSK_BANK: 0x0802,
  TAGMSK_PTR: 0x0803,
  TAGMSK_LEN: 0x0804,
  TAGMSK_DATA: 0x0805,
  QUERY_CFG: 0x0900,
  INV_CFG: 0x0901,
  INV_SEL: 0x0902,
  INV_ALG_PARM_0: 0x0903,
  INV_ALG_PARM_2: 0x0905,
  TAGACC_DESC_CFG: 0x0a01,
  TAGACC_BANK: 0x0a02,
  TAGACC_PTR: 0x0a03,
  TAGACC_CNT: 0x0a04,
  TAGACC_ACCPWD: 0x0a06,
  TAGWRDAT_SEL: 0x0a08,
  TAGWRDAT: 0x0a09,
  CURRENT_PROFILE: 0x0b60,
  HST_CMD: 0xf000,
} as const;

export const HOST_COMMAND = { inventory: 0x0f, read: 0x10, write: 0x11, applyProfile: 0x19 };
export const ABORT: RfidCommand = [0x40, 0x03, 0, 0, 0, 0, 0, 0];

const CYCLES_UNTIL_ABORT = 0xffff;
const LONGEST_RANGE_PROFILE = 1;
const ALGORITHM = { fixedQ: 0, dynamicQ: 3 };
/** Q starts at 6 and ranges from 0 to 15, with a threshold multiplier of 4. */
const DYNAMIC_Q_PARAMETERS = 0x40f6;
const ALTERNATE_TARGETS = 1;
const MASK_SETS_SELECTED_FLAG = 0x09;
const QUERY_SELECTED_TAGS = 0x180;
const INVENTORY_FLAG = { stopAfterOneTag: 0x40, useSelect: 0x4000, compactReports: 0x04000000 };
const VERIFY_WITH_SEVEN_RETRIES = 0x0f;
const MAX_WRITE_WORD_COUNT = 16;

export function encodeRegisterWrite(address: number, value: number): RfidCommand {
  return [0x70, 0x01, ...encodeLittleEndian(address, 2), ...encodeLittleEndian(value, 4)];
}

export function encodePower(powerDbm: number): RfidCommand {
  return encodeRegisterWrite(REGISTER.ANT_PORT_POWER, powerDbm * 10);
}

export function encodeRadioSetup(powerDbm: number): RfidCommand[] {
  return [
    encodeRegisterWrite(REGISTER.ANT_PORT_SEL, 0),
    encodePower(powerDbm),
    encodeRegisterWrite(REGISTER.CURRENT_PROFILE, LONGEST_RANGE_PROFILE),
  ];
}

export function encodeInventorySetup(): RfidCommand[] {
  return [
    encodeRegisterWrite(REGISTER.ANT_CYCLES, CYCLES_UNTIL_ABORT),
    encodeRegisterWrite(REGISTER.QUERY_CFG, 0),
    encodeRegisterWrite(REGISTER.INV_SEL, ALGORITHM.dynamicQ),
    encodeRegisterWrite(REGISTER.INV_ALG_PARM_0, DYNAMIC_Q_PARAMETERS),
    encodeRegisterWrite(REGISTER.INV_ALG_PARM_2, ALTERNATE_TARGETS),
    encodeRegisterWrite(REGISTER.TAGMSK_DESC_SEL, 0),
    encodeRegisterWrite(REGISTER.TAGMSK_DESC_CFG, 0),
    encodeRegisterWrite(REGISTER.INV_CFG, INVENTORY_FLAG.compactReports | ALGORITHM.dynamicQ),
  ];
}

function encodeSelect(selector: TagSelector, cycleCount: number, flags: number): RfidCommand[] {
  const mask = createSelectMask(selector);
  const paddedMask = new Uint8Array(Math.ceil(mask.bytes.length / 4) * 4);
  paddedMask.set(mask.bytes);
  const maskView = createView(paddedMask);
  return [
    encodeRegisterWrite(REGISTER.ANT_CYCLES, cycleCount),
    encodeRegisterWrite(REGISTER.QUERY_CFG, QUERY_SELECTED_TAGS),
    encodeRegisterWrite(REGISTER.INV_SEL, ALGORITHM.fixedQ),
    encodeRegisterWrite(REGISTER.INV_ALG_PARM_0, 0),
    encodeRegisterWrite(REGISTER.INV_ALG_PARM_2, 0),
    encodeRegisterWrite(REGISTER.TAGMSK_DESC_SEL, 0),
    encodeRegisterWrite(REGISTER.TAGMSK_DESC_CFG, MASK_SETS_SELECTED_FLAG),
    encodeRegisterWrite(REGISTER.TAGMSK_BANK, mask.bankCode),
    encodeRegisterWrite(REGISTER.TAGMSK_PTR, mask.bitOffset),
    encodeRegisterWrite(REGISTER.TAGMSK_LEN, mask.bitCount),
    ...Array.from({ length: paddedMask.length / 4 }, (_, index) =>
      encodeRegisterWrite(REGISTER.TAGMSK_DATA + index, maskView.getUint32(index * 4, true))
    ),
    encodeRegisterWrite(REGISTER.INV_CFG, INVENTORY_FLAG.useSelect | flags),
  ];
}

export function encodeFindSetup(epc: string): RfidCommand[] {
  const selector: TagSelector = { bank: 'epc', value: epc };
  return encodeSelect(selector, CYCLES_UNTIL_ABORT, INVENTORY_FLAG.compactReports);
}

/** Prepares `HOST_COMMAND.read`, and is the first part of a write. */
export function encodeAccessSetup(
  selector: TagSelector,
  { bank, wordOffset }: MemoryAddress,
  wordCount: number
): RfidCommand[] {
  return [
    ...encodeSelect(selector, 1, INVENTORY_FLAG.stopAfterOneTag),
    encodeRegisterWrite(REGISTER.TAGACC_BANK, BANK_CODES[bank]),
    encodeRegisterWrite(REGISTER.TAGACC_PTR, wordOffset),
    encodeRegisterWrite(REGISTER.TAGACC_CNT, wordCount),
    encodeRegisterWrite(REGISTER.TAGACC_ACCPWD, 0),
  ];
}

/** As in the vendor's example, the pointer is 0 and each data register carries its own offset. */
export function encodeWriteSetup(
  selector: TagSelector,
  { bank, wordOffset }: MemoryAddress,
  data: string
): RfidCommand[] {
  const words = createView(decodeHex(data));
  const wordCount = words.byteLength / 2;
  if (wordCount > MAX_WRITE_WORD_COUNT) {
    throw new Error(`data has ${wordCount} words; the CS108 writes ${MAX_WRITE_WORD_COUNT}`);
  }
  return [
    ...encodeAccessSetup(selector, { bank, wordOffset: 0 }, wordCount),
    encodeRegisterWrite(REGISTER.TAGACC_DESC_CFG, VERIFY_WITH_SEVEN_RETRIES),
    encodeRegisterWrite(REGISTER.TAGWRDAT_SEL, 0),
    ...Array.from({ length: wordCount }, (_, index) =>
      encodeRegisterWrite(
        REGISTER.TAGWRDAT + index,
        ((wordOffset + index) << 16) | words.getUint16(index * 2)
      )
    ),
  ];
}
