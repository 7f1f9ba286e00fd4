import { decodeHex, encodeHex } from '@/lib/bytes';
import {
  type MemoryAddress,
  TagAccessError,
  type TagRead,
  type TagSelector,
} from '@/lib/ports/reader.port';
import { computeCcittCrc } from '@/lib/rfid/crc';
import { getReplyByteCount, HEX_DIGITS_PER_WORD, setEpcLength } from '@/lib/rfid/gen2';

const DEFAULT_RSSI_DBM = -55;
const EPC_BANK_WORD_COUNT = 10;
const CRC_WORD = '0000';

export interface FakeTag {
  epc: string;
  /** Defaults to a serialised TID that is derived from `epc`. */
  tid?: string;
  rssiDbm?: number;
  isLocked?: boolean;
}

/** The Gen2 tags in range of a simulated reader. */
export interface TagPopulation {
  setTags(tags: FakeTag[]): void;
  getTags(): Required<FakeTag>[];
  /** Returns one read of each tag that matches `selector`. */
  runInventory(selector?: TagSelector): TagRead[];
  readMemory(selector: TagSelector, address: MemoryAddress, wordCount: number): string;
  writeMemory(selector: TagSelector, address: MemoryAddress, data: string): void;
}

export function createFakeTid(epc: string): string {
  const crc = computeCcittCrc(decodeHex(epc)).toString(16).padStart(4, '0');
  return `E28011702000${crc}${epc.slice(-8).padStart(8, '0')}`.toUpperCase();
}

export function createPcWord(epc: string): string {
  return setEpcLength('0000', epc.length / HEX_DIGITS_PER_WORD);
}

function getBankContent(tag: Required<FakeTag>, { bank }: MemoryAddress): string {
  const epcBank = CRC_WORD + createPcWord(tag.epc) + tag.epc;
  return bank === 'tid' ? tag.tid : epcBank.padEnd(EPC_BANK_WORD_COUNT * HEX_DIGITS_PER_WORD, '0');
}

export function createTagPopulation(): TagPopulation {
  let tags: Required<FakeTag>[] = [];
  let accessCount = 0;

  function selectTags(selector?: TagSelector): Required<FakeTag>[] {
    return tags.filter(tag => !selector || tag[selector.bank].startsWith(selector.value));
  }

  /** Tags that match the same selector answer in turn. */
  function singulateTag(selector: TagSelector): Required<FakeTag> {
    const matches = selectTags(selector);
    const tag = matches[accessCount++ % matches.length];
    if (tag === undefined) {
      throw new TagAccessError('no_tag');
    }
    return tag;
  }

  return {
    setTags(newTags) {
      tags = newTags.map(({ epc, tid, rssiDbm, isLocked }) => ({
        epc,
        tid: tid ?? createFakeTid(epc),
        rssiDbm: rssiDbm ?? DEFAULT_RSSI_DBM,
        isLocked: isLocked ?? false,
      }));
    },
    getTags: () => tags.map(tag => ({ ...tag })),
    runInventory: selector => selectTags(selector).map(({ epc, rssiDbm }) => ({ epc, rssiDbm })),
    readMemory(selector, address, wordCount) {
      const content = getBankContent(singulateTag(selector), address);
      const end = (address.wordOffset + wordCount) * HEX_DIGITS_PER_WORD;
      if (end > content.length) {
        throw new TagAccessError('memory_overrun');
      }
      return content.slice(address.wordOffset * HEX_DIGITS_PER_WORD, end);
    },
    writeMemory(selector, address, data) {
      const tag = singulateTag(selector);
      if (tag.isLocked || address.bank === 'tid') {
        throw new TagAccessError('locked');
      }
      const bank = decodeHex(getBankContent(tag, address));
      bank.set(decodeHex(data), address.wordOffset * 2);
      const pc = parseInt(encodeHex(bank.subarray(2, 4)), 16);
      tag.epc = encodeHex(bank.subarray(4, 2 + getReplyByteCount(pc)));
    },
  };
}
