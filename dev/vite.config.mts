import tailwindcss from 'tailwindcss';
import { defineConfig, type Connect, type ProxyOptions } from 'vite';
import type { Ports } from './stack/ports';

// React Native libraries publish their browser builds under these extensions, with JSX in `.js`.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;
// Set by the launcher in `stack/stack.ts`.
const ports: Ports = JSON.parse(process.env.KEYGLOT_PORTS!);

function proxyTo(port: number, prefix: string): ProxyOptions {
  return {
    target: `http://127.0.0.1:${port}`,
    ws: true,
    rewrite: path => path.replace(prefix, ''),
  };
}

/** While the fault cookie has a value, the HTTP fake answers AI and refresh requests. */
const routeAiFaults: Connect.NextHandleFunction = (
  request,
  _response,
  next,
) => {
  if (/keyglot-fault=[^;]/.test(request.headers.cookie ?? '')) {
    request.url = request.url?.replace(
      /^\/api(\/ai|\/auth\/refresh)$/,
      '/fault$1',
    );
  }
  next();
};

const addFaultRouting = (server: { middlewares: Connect.Server }) => {
  server.middlewares.use(routeAiFaults);
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/api': proxyTo(ports.api, '/api'),
      '/fault': proxyTo(ports.httpFake, '/fault'),
      '/mail': proxyTo(ports.mailWeb, '/mail'),
    },
  },
  preview: { port: ports.preview },
  plugins: [
    {
      name: 'route-ai-faults',
      configureServer: addFaultRouting,
      configurePreviewServer: addFaultRouting,
    },
  ],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  define: { global: 'globalThis' },
  oxc: { jsx: { importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
});
