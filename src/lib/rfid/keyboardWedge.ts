import { Observable } from 'rxjs';

const TERMINATORS = '\r\n\t';
/** Ends the record of a reader that sends no terminator. */
const IDLE_TIMEOUT_MS = 300;
/** Slow readers send a key every 25 ms, and fast typists average about 80 ms. */
const MAX_MEAN_KEY_INTERVAL_MS = 50;
/** A person can roll over a few keys as fast as a reader, but rarely follows them with Enter. */
const MIN_TERMINATED_LENGTH = 2;
const MIN_UNTERMINATED_LENGTH = 6;

export interface WedgeRecord {
  /** As typed, without surrounding space: a label link, an asset code or an EPC. */
  text: string;
  /** The normalised EPC when `text` has the form of one. */
  epc: string | null;
}

/** Also suits the submitted text of a search field, which receives a burst while it has focus. */
export function parseWedgeRecord(input: string): WedgeRecord {
  const digits = input.replace(/[\s:-]/g, '').toUpperCase();
  return { text: input.trim(), epc: /^([0-9A-F]{4}){4,31}$/.test(digits) ? digits : null };
}

/** Emits the records that a keyboard-mode reader typed into `text$`, and drops a person's typing. */
export function parseWedgeBursts(text$: Observable<string>): Observable<WedgeRecord> {
  return new Observable(subscriber => {
    let text = '';
    let firstKeyAt = 0;
    let lastKeyAt = 0;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function endRecord(minLength: number): void {
      const record = parseWedgeRecord(text);
      const isFast = lastKeyAt - firstKeyAt <= MAX_MEAN_KEY_INTERVAL_MS * (text.length - 1);
      text = '';
      if (isFast && record.text.length >= minLength) {
        subscriber.next(record);
      }
    }

    function addCharacter(character: string): void {
      clearTimeout(idleTimer);
      if (TERMINATORS.includes(character)) {
        endRecord(MIN_TERMINATED_LENGTH);
        return;
      }
      lastKeyAt = Date.now();
      if (text === '') {
        firstKeyAt = lastKeyAt;
      }
      text += character;
      idleTimer = setTimeout(() => endRecord(MIN_UNTERMINATED_LENGTH), IDLE_TIMEOUT_MS);
    }

    subscriber.add(
      text$.subscribe({
        next: chunk => [...chunk].forEach(addCharacter),
        error: error => subscriber.error(error),
        complete: () => subscriber.complete(),
      })
    );
    return () => clearTimeout(idleTimer);
  });
}
