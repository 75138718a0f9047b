import type { AxiosRequestConfig } from 'axios';

export type Socket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;

/** The only way from the app to a network. */
export interface NetworkService {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  /** The transport that axios uses; `xhr` on the phone. */
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): Socket;
}
