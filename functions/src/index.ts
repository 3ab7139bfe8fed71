import { createFunctions } from './createFunctions';

// No billing vendor is configured, so every receipt is rejected.
module.exports = createFunctions({ verifyReceipt: () => Promise.resolve(null) });
