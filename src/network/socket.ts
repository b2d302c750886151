import { expireSession, useSessionStore } from '@/stores/sessionStore';

import { apiClient } from './apiClient';
import type { SocketAuthentication } from './generated';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SocketOptions<Incoming> {
  /** For example "/events". */
  path: string;
  /** Called on each connection, after the token is sent. */
  onOpen?: () => void;
  onMessage: (message: Incoming) => void;
  /** Called when a connection is lost or refused. Call `close` here to prevent the next attempt. */
  onDisconnect?: (closeCode: number) => void;
}

export interface SocketConnection<Outgoing> {
  /** Returns false, and drops `message`, while the socket is not open. */
  send(message: Outgoing): boolean;
  close(): void;
}

/** Exponential, with jitter so that clients do not all reconnect at once after a server restart. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Opens a JSON WebSocket as the current session, and reconnects it until `close` is called. */
export function connectSocket<Incoming, Outgoing = never>({
  path,
  onOpen,
  onMessage,
  onDisconnect,
}: SocketOptions<Incoming>): SocketConnection<Outgoing> {
  const url = `${apiClient.defaults.baseURL}${path}`.replace(/^http/, 'ws');
  const token = useSessionStore.getState().session?.token ?? '';
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = openSocket();

  function openSocket(): WebSocket {
    const newSocket = new WebSocket(url);
    newSocket.onopen = () => {
      // The token goes in a message, because URLs are logged.
      newSocket.send(JSON.stringify({ token } satisfies SocketAuthentication));
      onOpen?.();
    };
    newSocket.onmessage = ({ data }) => {
      failureCount = 0;
      onMessage(JSON.parse(data));
    };
    newSocket.onclose = ({ code }) => {
      if (code !== UNAUTHENTICATED_CLOSE_CODE) {
        retryTimer = setTimeout(() => (socket = openSocket()), getRetryDelay(failureCount++));
      } else if (useSessionStore.getState().session?.token === token) {
        expireSession();
      }
      onDisconnect?.(code);
    };
    return newSocket;
  }

  return {
    send(message) {
      const isOpen = socket.readyState === WebSocket.OPEN;
      if (isOpen) socket.send(JSON.stringify(message));
      return isOpen;
    },
    close() {
      clearTimeout(retryTimer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
