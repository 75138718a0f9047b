/** While this cookie is set, the preview sends POST /ai and /auth/refresh to the fake. */
export const FAULT_COOKIE = 'keyglot-fault';

export type Fault = '401' | '402' | '429' | 'timeout' | `remaining:${number}`;

export function readFault(cookieHeader = ''): Fault | undefined {
  const value = new RegExp(`(?:^|; *)${FAULT_COOKIE}=([^;]+)`).exec(
    cookieHeader,
  )?.[1];
  return value ? (decodeURIComponent(value) as Fault) : undefined;
}
