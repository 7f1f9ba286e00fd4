import { BehaviorSubject, filter, Observable, Subject, Subscription } from 'rxjs';

import {
  type ReaderConnection,
  type ReaderPort,
  type TagRead,
  UnsupportedReaderError,
} from '@/lib/ports/reader.port';
import { sleep } from '@/lib/sleep';
import { createTaskQueue } from '@/lib/taskQueue';

import type { ConnectedReaderState, ConnectionFailure, ReaderState } from './readerState';
import {
  type IdentifyOutcome,
  identifyTag,
  type WriteOutcome,
  type WriteRequest,
  writeTag,
} from './tagWriter';

const RECONNECT_DELAYS_MS = [500, 1500, 3000];
export const RECONNECT_ATTEMPT_COUNT = RECONNECT_DELAYS_MS.length;

const READER_ERROR = { status: 'failed', reason: 'reader_error' } as const;

/** Without `epc`, every tag is read. */
interface ReadFilter {
  epc?: string;
}

/** Keeps one reader connected, and reads while a screen listens and the user asks for it. */
export class ReaderSupervisor {
  private readonly stateSubject = new BehaviorSubject<ReaderState>({ status: 'disconnected' });
  private readonly readSubject = new Subject<TagRead>();
  private readonly triggerSubject = new Subject<boolean>();
  private readonly errorSubject = new Subject<unknown>();
  private readonly enqueue = createTaskQueue();

  private connection: ReaderConnection | null = null;
  /** Closed by the next `connect` or `disconnect`, which cancels the attempts in progress. */
  private session = new Subscription();
  private preferredPowerDbm: number | null = null;
  private listeners: ReadFilter[] = [];
  private activeFilter: ReadFilter | null = null;
  private isTriggerPressed = false;
  private isReadingRequested = false;

  /** Emits the current state on subscription. */
  readonly state$ = this.stateSubject.asObservable();
  /** Continues across reconnections. */
  readonly isTriggerPressed$ = this.triggerSubject.asObservable();
  /** Failures of starting, stopping and setting the power, none of which rejects. */
  readonly errors$ = this.errorSubject.asObservable();

  constructor(private readonly port: ReaderPort) {}

  getState(): ReaderState {
    return this.stateSubject.value;
  }

  /** Replaces the current reader. The result is reported through `state$`. */
  async connect(deviceId: string): Promise<void> {
    const session = this.replaceSession({ status: 'connecting', deviceId });
    const reason = await this.attemptConnection(deviceId, session);
    if (reason !== null && !session.closed) {
      this.stateSubject.next({ status: 'failed', deviceId, reason });
    }
  }

  /** Does nothing unless the state is `failed`. */
  async retry(): Promise<void> {
    const state = this.getState();
    if (state.status === 'failed') {
      await this.connect(state.deviceId);
    }
  }

  disconnect(): void {
    this.isReadingRequested = false;
    this.replaceSession({ status: 'disconnected' });
  }

  /** Applies to this and every later connection. `null` is the model's maximum. */
  setPower(powerDbm: number | null): Promise<void> {
    this.preferredPowerDbm = powerDbm;
    return this.runCommand(async connection => {
      this.setActiveFilter(null);
      try {
        await this.applyPower(connection);
        this.updateConnectedState({ powerDbm: connection.getPowerDbm() });
      } finally {
        this.synchronizeReading();
      }
    });
  }

  /** While this is subscribed, the trigger starts and stops reading. `epc` limits it to one tag. */
  observeReads(epc?: string): Observable<TagRead> {
    return new Observable<TagRead>(subscriber => {
      const listener = { epc };
      const subscription = this.readSubject
        .pipe(filter(read => epc === undefined || read.epc === epc))
        .subscribe(subscriber);
      this.listeners.push(listener);
      this.synchronizeReading();
      return () => {
        subscription.unsubscribe();
        this.listeners = this.listeners.filter(other => other !== listener);
        this.isReadingRequested &&= this.listeners.length > 0;
        this.synchronizeReading();
      };
    });
  }

  /** The on-screen equivalent of the trigger. It ends with the last listener or a trigger pull. */
  setReadingRequested(isRequested: boolean): void {
    this.isReadingRequested = isRequested;
    this.synchronizeReading();
  }

  identifyTag(): Promise<IdentifyOutcome> {
    return this.runTagProcedure(identifyTag);
  }

  writeTag(request: WriteRequest): Promise<WriteOutcome> {
    return this.runTagProcedure(connection => writeTag(connection, request));
  }

  private replaceSession(state: ReaderState): Subscription {
    const { connection } = this;
    this.session.unsubscribe();
    this.session = new Subscription();
    this.clearConnection();
    if (connection !== null) {
      // Queued, so that a write in progress finishes and the next link opens after this closes.
      void this.enqueue(() => connection.disconnect());
    }
    this.stateSubject.next(state);
    return this.session;
  }

  private clearConnection(): void {
    this.connection = null;
    this.activeFilter = null;
    if (this.isTriggerPressed) {
      this.isTriggerPressed = false;
      this.triggerSubject.next(false);
    }
  }

  /** Resolves to `null` when it connected or `session` was closed meanwhile. */
  private attemptConnection(
    deviceId: string,
    session: Subscription
  ): Promise<ConnectionFailure | null> {
    return this.enqueue(async () => {
      if (session.closed) {
        return null;
      }
      let connection: ReaderConnection | undefined;
      try {
        const access = await this.port.requestAccess();
        if (access !== 'granted') {
          return access;
        }
        connection = await this.port.connect(deviceId);
        await this.applyPower(connection);
      } catch (error) {
        await connection?.disconnect();
        return error instanceof UnsupportedReaderError ? 'unsupported_reader' : 'unreachable';
      }
      if (session.closed) {
        await connection.disconnect();
      } else {
        this.adoptConnection(deviceId, connection, session);
      }
      return null;
    });
  }

  private adoptConnection(
    deviceId: string,
    connection: ReaderConnection,
    session: Subscription
  ): void {
    this.connection = connection;
    this.stateSubject.next({
      status: 'connected',
      deviceId,
      model: connection.model,
      powerRange: connection.powerRange,
      powerDbm: connection.getPowerDbm(),
      batteryPercent: null,
      isReading: false,
    });
    const subscriptions = [
      connection.batteryPercent$.subscribe(batteryPercent =>
        this.updateConnectedState({ batteryPercent })
      ),
      connection.isTriggerPressed$.subscribe(isPressed => {
        this.isTriggerPressed = isPressed;
        this.setReadingRequested(false);
        this.triggerSubject.next(isPressed);
      }),
      // The inventory of a tag procedure is not a scan.
      connection.reads$
        .pipe(filter(() => this.activeFilter !== null))
        .subscribe(read => this.readSubject.next(read)),
      connection.closed$.subscribe(() => this.reconnect(deviceId, session)),
    ];
    subscriptions.forEach(subscription => session.add(subscription));
    this.synchronizeReading();
  }

  private async reconnect(deviceId: string, session: Subscription): Promise<void> {
    this.clearConnection();
    for (const [index, delayMs] of RECONNECT_DELAYS_MS.entries()) {
      this.stateSubject.next({ status: 'reconnecting', deviceId, attempt: index + 1 });
      await sleep(delayMs);
      const failure = await this.attemptConnection(deviceId, session);
      if (failure === null || session.closed) {
        return;
      }
    }
    this.stateSubject.next({ status: 'failed', deviceId, reason: 'link_lost' });
  }

  private applyPower(connection: ReaderConnection): Promise<void> {
    return connection.setPower(this.preferredPowerDbm ?? connection.powerRange.maxDbm);
  }

  /** Decides when its turn comes, so trigger pulls that arrive during a slow command coalesce. */
  private synchronizeReading(): void {
    void this.runCommand(async connection => {
      const shouldRead = this.isTriggerPressed || this.isReadingRequested;
      const latestListener = this.listeners[this.listeners.length - 1];
      const expectedFilter = shouldRead ? latestListener : undefined;
      if (expectedFilter === undefined) {
        await connection.stopReading();
        this.setActiveFilter(null);
      } else if (this.activeFilter === null || this.activeFilter.epc !== expectedFilter.epc) {
        this.setActiveFilter(expectedFilter);
        await connection.startReading(expectedFilter.epc).catch(error => {
          this.setActiveFilter(null);
          throw error;
        });
      }
    });
  }

  private runCommand(command: (connection: ReaderConnection) => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (this.connection !== null) {
        await command(this.connection).catch(error => this.errorSubject.next(error));
      }
    });
  }

  private runTagProcedure<Outcome>(
    procedure: (connection: ReaderConnection) => Promise<Outcome>
  ): Promise<Outcome | typeof READER_ERROR> {
    return this.enqueue(async () => {
      if (this.connection === null) {
        return READER_ERROR;
      }
      this.setActiveFilter(null);
      return procedure(this.connection).finally(() => this.synchronizeReading());
    });
  }

  private setActiveFilter(activeFilter: ReadFilter | null): void {
    const hasChanged = (activeFilter === null) !== (this.activeFilter === null);
    this.activeFilter = activeFilter;
    if (hasChanged) {
      this.updateConnectedState({ isReading: activeFilter !== null });
    }
  }

  private updateConnectedState(changes: Partial<ConnectedReaderState>): void {
    const state = this.getState();
    if (state.status === 'connected') {
      this.stateSubject.next({ ...state, ...changes });
    }
  }
}
