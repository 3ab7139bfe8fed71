import { expect, test } from '@playwright/test';
import { CALLABLE_SCHEMAS, FUNCTIONS_REGION } from '../../../contract/callables';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/emulatorSettings';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;

// The emulator starts a process on each function's first call, which can take over 10 seconds.
for (const name of Object.keys(CALLABLE_SCHEMAS)) {
  test(`warm up ${name}`, async () => {
    const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    });

    expect(response.status).toBe(401);
  });
}
