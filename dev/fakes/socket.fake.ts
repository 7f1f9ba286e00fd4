import type { Socket } from '@/lib/ports/socket.port';

/** A socket that never connects. */
export function openSilentSocket(): Socket {
  return { addEventListener: () => undefined, send: () => undefined, close: () => undefined };
}
