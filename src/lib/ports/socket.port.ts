/** The part of the standard `WebSocket` that the app uses. */
export interface Socket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(text: string): void;
  close(): void;
}

export type SocketPort = (url: string) => Socket;
