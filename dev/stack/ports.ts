export const DEFAULT_PORTS = {
  api: 8000,
  preview: 5173,
  httpFake: 8090,
  smtp: 1025,
  mailWeb: 1080,
};

export type Ports = typeof DEFAULT_PORTS;

/** The launcher passes the stack's ports to the preview's proxy in this variable, as JSON. */
export const PORTS_VARIABLE = 'KEYGLOT_PORTS';

export function readPorts(): Ports {
  return {
    ...DEFAULT_PORTS,
    ...JSON.parse(process.env[PORTS_VARIABLE] ?? '{}'),
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
