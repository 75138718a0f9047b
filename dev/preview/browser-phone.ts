import axios, { AxiosError } from 'axios';
import initSqlJs from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createPhone, type Phone } from '../stand-ins/phone';

const sqlFiles = import.meta.glob<string>('./**/*.sql', {
  base: '../../assets/sql',
  query: '?raw',
  import: 'default',
  eager: true,
});

const dictionaryUrls = import.meta.glob<string>('./*.dict', {
  base: '../../assets/dictionaries',
  query: '?url',
  import: 'default',
  eager: true,
});

const glyphContext = document.createElement('canvas').getContext('2d')!;

/** A sequence that the font lacks is drawn as several glyphs, or as a narrow box. */
function canDrawGlyph(text: string): boolean {
  const widthRatio =
    glyphContext.measureText(text).width / glyphContext.measureText('😀').width;
  return widthRatio > 0.9 && widthRatio < 1.1;
}

/** The simulated phone on browser storage. It reaches the server through Vite's proxy. */
export async function createBrowserPhone(): Promise<Phone> {
  const phone: Phone = createPhone({
    sqlite: await initSqlJs({ locateFile: () => sqliteUrl }),
    sqlFiles: Object.fromEntries(
      Object.entries(sqlFiles).map(([path, sql]) => [
        path.replace('./', ''),
        sql,
      ]),
    ),
    disk: localStorage,
    locales: navigator.languages,
    canDrawGlyph,
    dictionaries: {
      async load(languageCode) {
        const url = dictionaryUrls[`./${languageCode}.dict`];
        return url ? (await fetch(url)).arrayBuffer() : null;
      },
    },
    network: {
      apiBaseUrl: `${location.origin}/api`,
      httpAdapter: config =>
        phone.isOnline.getState()
          ? axios.getAdapter('xhr')(config)
          : Promise.reject(
              new AxiosError('Network Error', AxiosError.ERR_NETWORK),
            ),
      openSocket: url => new WebSocket(url),
    },
  });
  return phone;
}
