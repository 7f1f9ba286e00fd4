import type { ReaderDriver } from '../readerDriver';
import { cs108Driver } from './cs108.driver';
import { m100Driver, r200Driver } from './m100.driver';
import { nurDriver } from './nur.driver';

/** Drivers that share a GATT service probe a device in this order. */
export const READER_DRIVERS: ReaderDriver[] = [cs108Driver, nurDriver, m100Driver, r200Driver];
