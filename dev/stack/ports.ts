export const DEFAULT_PORTS = {
  api: 8000,
  preview: 5173,
  httpFake: 8090,
  smtp: 1025,
  mailWeb: 1080,
};

export type Ports = typeof DEFAULT_PORTS;

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
