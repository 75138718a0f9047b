import type { NetworkService } from '../services/network';
import { NativeDevice } from './specs/NativeDevice';

export function createNetworkService(): NetworkService {
  return {
    apiBaseUrl: NativeDevice.getApiBaseUrl(),
    httpAdapter: 'xhr',
    openSocket: url => new WebSocket(url),
  };
}
