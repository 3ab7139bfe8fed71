import { DESIGN_TIME } from '../../e2e/support/deviceOptions';
import { test as base } from '../../e2e/support/fixtures';

export { expect } from '@playwright/test';

export const test = base.extend({
  defaultDeviceOptions: { startTime: DESIGN_TIME, pixelRatio: 2 },
});
