import fc from 'fast-check';
import { filter, from, map, mergeMap } from 'rxjs';

import { encodeHex } from '@/lib/bytes';

import { encodeCs108Reads } from '../../../../dev/testing/readers/cs108Simulator';
import { encodeM100Reads } from '../../../../dev/testing/readers/m100Simulator';
import { encodeNurReads } from '../../../../dev/testing/readers/nurSimulator';
import { decodeFrames } from '../frameDecoder';
import * as cs108 from './cs108.codec';
import { decodePackets } from './cs108.packets';
import * as m100 from './m100.codec';
import * as nur from './nur.codec';

const PROTOCOLS = [
  {
    name: 'CS108',
    encodeReads: encodeCs108Reads,
    decodeReads: chunks$ =>
      decodePackets(chunks$.pipe(decodeFrames(cs108.parseFrame))).pipe(
        mergeMap(packet => packet.reads ?? [])
      ),
  },
  {
    name: 'NUR',
    encodeReads: encodeNurReads,
    decodeReads: chunks$ =>
      chunks$.pipe(
        decodeFrames(nur.parseFrame),
        mergeMap(frame => nur.decodeStream(frame.data).reads)
      ),
  },
  {
    name: 'M100',
    encodeReads: reads => encodeM100Reads(m100.M100_DELIMITERS, reads),
    decodeReads: chunks$ =>
      chunks$.pipe(
        decodeFrames(bytes => m100.parseFrame(m100.M100_DELIMITERS, bytes)),
        map(m100.decodeTagRead),
        filter(read => read !== null)
      ),
  },
];

// A 16-bit CRC accepts one random corruption in 65,536, so the seed is fixed.
const PARAMETERS = { seed: 1, numRuns: 500 };

const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0xa7, 0xb3, 0xa5, 0xbb, 0x7e, 0x04));
const readsArbitrary = fc.array(
  fc.record({
    epc: fc
      .constantFrom(8, 12, 16)
      .chain(length => fc.array(byteArbitrary, { minLength: length, maxLength: length }))
      .map(encodeHex),
    rssiDbm: fc.integer({ min: -90, max: -20 }),
  }),
  { minLength: 1, maxLength: 12 }
);
const editArbitrary = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(3),
  insertedBytes: fc.array(byteArbitrary, { maxLength: 3 }),
});

function splitBytes(bytes, positions) {
  const offsets = positions.map(position => position % bytes.length).sort((a, b) => a - b);
  return [0, ...offsets].map((start, index) => bytes.slice(start, offsets[index]));
}

describe.each(PROTOCOLS)('$name', ({ encodeReads, decodeReads }) => {
  function decodeChunks(chunks) {
    const reads = [];
    let failure = null;
    decodeReads(from(chunks.map(chunk => Uint8Array.from(chunk)))).subscribe({
      next: read => reads.push(read),
      error: error => (failure = error),
    });
    expect(failure).toBeNull();
    return reads;
  }

  const listEpcs = reads => reads.map(read => read.epc);

  test('any split of the stream gives the same reads', () => {
    const property = fc.property(readsArbitrary, fc.array(fc.nat()), (reads, positions) => {
      const bytes = encodeReads(reads);

      const splitReads = decodeChunks(splitBytes(bytes, positions));

      expect(splitReads).toEqual(decodeChunks([bytes]));
      expect(listEpcs(splitReads)).toEqual(listEpcs(reads));
    });
    fc.assert(property, PARAMETERS);
  });

  test('replaced, inserted and deleted bytes give no false read', () => {
    const property = fc.property(readsArbitrary, fc.array(editArbitrary), (reads, edits) => {
      const bytes = encodeReads(reads);
      const trueReads = decodeChunks([bytes]);
      for (const { position, deleteCount, insertedBytes } of edits) {
        bytes.splice(position % (bytes.length + 1), deleteCount, ...insertedBytes);
      }

      expect(trueReads).toEqual(expect.arrayContaining(decodeChunks([bytes])));
    });
    fc.assert(property, PARAMETERS);
  });

  test('noise before the stream loses no read', () => {
    const noiseArbitrary = fc.array(byteArbitrary, { maxLength: 200, size: 'max' });
    const property = fc.property(noiseArbitrary, readsArbitrary, (noise, reads) => {
      // A header in the noise holds the decoder until its length has arrived.
      const padding = new Uint8Array(8200);

      const actualReads = decodeChunks([noise, encodeReads(reads), padding]);

      expect(listEpcs(actualReads)).toEqual(listEpcs(reads));
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 100 });
  });
});

test('arbitrary data in valid CS108 frames causes no error', () => {
  const packetArbitrary = fc
    .tuple(fc.nat(4), fc.nat(255), fc.nat(7), fc.nat(12), fc.uint8Array({ size: 'medium' }))
    .map(([version, flags, type, length, body]) => [version, flags, type, 0, length, 0, ...body]);
  const property = fc.property(packetArbitrary, packet => {
    const frame = { event: cs108.EVENT.rfidData, sequenceNumber: 0, data: Uint8Array.from(packet) };
    const onError = jest.fn();

    decodePackets(from([frame])).subscribe({ error: onError });

    expect(onError).not.toHaveBeenCalled();
  });
  fc.assert(property, PARAMETERS);
});
