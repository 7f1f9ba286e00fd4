export type PhotoSource = 'camera' | 'library';

export interface LocalPhoto {
  /** Displayable in an `Image`. */
  uri: string;
  byteCount: number;
  /** The value to append to `FormData` on this platform. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickResult =
  { status: 'picked'; photo: LocalPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPort {
  sources: PhotoSource[];
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Re-encodes `photo` as an upright JPEG whose longer side is at most `maxDimension` pixels. */
  compressPhoto(photo: LocalPhoto, maxDimension: number): Promise<LocalPhoto>;
}
