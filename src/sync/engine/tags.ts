const LABEL_LINK = /^[a-z][a-z0-9+.-]*:\/\/[^?#]*\/a\/([0-9a-f-]{36})\/*(?:[?#].*)?$/i;

/** Returns the asset id of `<any address>/a/<asset id>`. */
export function parseLabelLink(tagValue: string): string | null {
  return LABEL_LINK.exec(tagValue.trim())?.[1]?.toLowerCase() ?? null;
}

export function normalizeCode(code: string): string {
  return code.trim().toUpperCase();
}

export function normalizeHexTag(tagValue: string): string {
  return normalizeCode(tagValue).replace(/[: ]/g, '');
}
