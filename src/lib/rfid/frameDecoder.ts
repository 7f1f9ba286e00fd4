import { defer, mergeMap, type OperatorFunction } from 'rxjs';

import { concatBytes } from '@/lib/bytes';

export type ParseResult<Frame> = { frame: Frame; byteCount: number } | 'incomplete' | 'invalid';

/** Parses the frame at the start of `bytes`, which is never empty. */
export type FrameParser<Frame> = (bytes: Uint8Array) => ParseResult<Frame>;

/** Parses the complete frames in `bytes`. `onInvalid` says how much an invalid frame discards. */
export function extractFrames<Frame>(
  bytes: Uint8Array,
  parseFrame: FrameParser<Frame>,
  onInvalid: 'discard_byte' | 'discard_all'
): { frames: Frame[]; remainder: Uint8Array } {
  const frames: Frame[] = [];
  let remainder = bytes;
  while (remainder.length > 0) {
    const result = parseFrame(remainder);
    if (result === 'incomplete') {
      break;
    }
    if (result === 'invalid') {
      remainder = remainder.subarray(onInvalid === 'discard_byte' ? 1 : remainder.length);
    } else {
      frames.push(result.frame);
      remainder = remainder.subarray(result.byteCount);
    }
  }
  return { frames, remainder };
}

/** Reassembles frames from chunks. After an invalid frame it resumes at the next byte. */
export function decodeFrames<Frame>(
  parseFrame: FrameParser<Frame>
): OperatorFunction<Uint8Array, Frame> {
  return chunks$ =>
    defer(() => {
      let buffer: Uint8Array = new Uint8Array();

      function appendChunk(chunk: Uint8Array): Frame[] {
        const bytes = concatBytes(buffer, chunk);
        const { frames, remainder } = extractFrames(bytes, parseFrame, 'discard_byte');
        buffer = remainder;
        return frames;
      }

      return chunks$.pipe(mergeMap(appendChunk));
    });
}
