import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { NetworkService } from '../services/network';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Returns a function that resolves to the response body and rejects with an `ApiError`. */
export function createSendRequest(network: NetworkService): SendRequest {
  const client = axios.create({
    baseURL: network.apiBaseUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native's HTTP cache would write the account to disk and keep it after sign-out.
    headers: { 'Cache-Control': 'no-store' },
    // React Native's cookie store would load WebView into the keyboard's process.
    withCredentials: false,
  });

  return async <Body>(config: AxiosRequestConfig) => {
    try {
      return (await client.request<Body>(config)).data;
    } catch (error) {
      const response = isAxiosError(error) ? error.response : undefined;
      throw new ApiError(response?.status ?? null, response?.data ?? {});
    }
  };
}
