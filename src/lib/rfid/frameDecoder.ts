import { defer, mergeMap, type OperatorFunction } from 'rxjs';

import { concatBytes } from './bytes';

export type ParseResult<Frame> = { frame: Frame; byteCount: number } | 'incomplete' | 'invalid';

/** Parses the frame at the start of `bytes`, which is never empty. */
export type FrameParser<Frame> = (bytes: Uint8Array) => ParseResult<Frame>;

/** Reassembles frames from chunks. After an invalid frame it resumes at the next byte. */
export function decodeFrames<Frame>(
  parseFrame: FrameParser<Frame>
): OperatorFunction<Uint8Array, Frame> {
  return chunks$ =>
    defer(() => {
      let buffer: Uint8Array = new Uint8Array();

      function appendChunk(chunk: Uint8Array): Frame[] {
        const frames: Frame[] = [];
        buffer = concatBytes(buffer, chunk);
        while (buffer.length > 0) {
          const result = parseFrame(buffer);
          if (result === 'incomplete') {
            break;
          }
          if (result === 'invalid') {
            buffer = buffer.subarray(1);
          } else {
            frames.push(result.frame);
            buffer = buffer.subarray(result.byteCount);
          }
        }
        return frames;
      }

      return chunks$.pipe(mergeMap(appendChunk));
    });
}
