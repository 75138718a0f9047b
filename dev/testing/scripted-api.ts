import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkService, Socket } from '../../src/services/network';

export interface RecordedRequest {
  /** Method and path, such as `POST /ai`. */
  route: string;
  body: unknown;
  authorization: string | undefined;
}

export interface ScriptedResponse {
  /** The default is 200. */
  status?: number;
  body?: unknown;
}

type Handler = (
  request: RecordedRequest,
) => ScriptedResponse | Promise<ScriptedResponse>;

export interface ScriptedSocket extends Socket {
  url: string;
  sentMessages: unknown[];
  isClosed: boolean;
}

/** A server whose answers a test scripts. A route without an answer fails like a lost connection. */
export function createScriptedApi() {
  const handlers = new Map<string, Handler>();
  const requests: RecordedRequest[] = [];
  const sockets: ScriptedSocket[] = [];

  const httpAdapter: AxiosAdapter = async config => {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization?.toString(),
    };
    requests.push(request);
    const handler = handlers.get(request.route);
    if (handler === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body } = await handler(request);
    const response = {
      status,
      statusText: '',
      data: body,
      headers: {},
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        `status=${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  function openSocket(url: string): Socket {
    const socket: ScriptedSocket = {
      url,
      sentMessages: [],
      isClosed: false,
      onopen: null,
      onmessage: null,
      onclose: null,
      send: message => socket.sentMessages.push(message),
      close: () => {
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return socket;
  }

  const network: NetworkService = {
    apiBaseUrl: 'https://api.example.test',
    httpAdapter,
    openSocket,
  };

  return {
    network,
    requests,
    sockets,

    getRequestBodies: (route: string) =>
      requests
        .filter(request => request.route === route)
        .map(request => request.body),

    respond(route: string, response: ScriptedResponse | Handler): void {
      handlers.set(
        route,
        typeof response === 'function' ? response : () => response,
      );
    },

    /** Makes `route` fail like a timeout or a lost connection. */
    disconnect(route: string): void {
      handlers.delete(route);
    },

    /** Holds the answers to `route` until the returned function is called. */
    deferResponse(route: string): (response: ScriptedResponse) => void {
      let release: (response: ScriptedResponse) => void = () => {};
      const response = new Promise<ScriptedResponse>(resolve => {
        release = resolve;
      });
      handlers.set(route, () => response);
      return release;
    },
  };
}
