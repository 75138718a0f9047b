import type { NetworkService, Socket } from '../services/network';
import type { AccountStore } from './account-store';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Keeps the signed-in account and its usage current over a WebSocket, reconnecting with
 * exponential backoff. Returns a function that stops it.
 */
export function startLiveUpdates(
  account: AccountStore,
  network: NetworkService,
): () => void {
  const url = `${network.apiBaseUrl.replace(/^http/, 'ws')}/ws/account`;
  let socket: Socket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  function openSocket(): Socket {
    const newSocket = network.openSocket(url);
    newSocket.onopen = () =>
      newSocket.send(JSON.stringify({ access: account.getAccessToken() }));
    newSocket.onmessage = event => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      account.applySnapshot(JSON.parse(event.data));
    };
    newSocket.onclose = scheduleReconnect;
    return newSocket;
  }

  async function connect(): Promise<void> {
    try {
      // Fetches what changed while disconnected, and renews an expired access token.
      await account.refresh();
      socket = isStopped ? null : openSocket();
    } catch {
      scheduleReconnect();
    }
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
