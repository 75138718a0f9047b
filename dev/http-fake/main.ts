import { parseArgs } from 'node:util';

import { createHttpFake } from './server';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8001' },
    'model-delay-ms': { type: 'string', default: '0' },
  },
});

createHttpFake({ modelDelayMs: Number(values['model-delay-ms']) }).listen(
  Number(values.port),
  '127.0.0.1',
  () => console.log(`HTTP fake on http://127.0.0.1:${values.port}`),
);
