export type TagMethod = 'rfid' | 'nfc';

export interface Tag {
  /** The EPC or the NFC UID. */
  value: string;
  /** The serial number of an RFID chip, when it has one. */
  tid: string | null;
}

/** Stored on devices, and read by later releases: add optional fields only. */
export interface TagAssignment {
  assetId: string;
  method: TagMethod;
  /** `null` removes the asset's tag. */
  tag: Tag | null;
  /** The user agreed to take the tag from the asset that has it. */
  isTakeOver: boolean;
}
