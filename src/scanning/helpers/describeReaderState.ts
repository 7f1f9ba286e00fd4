import { i18n } from '@/i18n/i18n';
import type { ReaderState } from '@/lib/rfid/readerState';
import { RECONNECT_ATTEMPT_COUNT } from '@/lib/rfid/readerSupervisor';

export function describeReaderState(state: ReaderState): string {
  return state.status === 'reconnecting'
    ? i18n.t('scanning:reader.reconnecting', {
        attempt: state.attempt,
        total: RECONNECT_ATTEMPT_COUNT,
      })
    : i18n.t(`scanning:reader.${state.status}`);
}
