import { createFunctions } from '../../functions/src/createFunctions';
import { decodeFakeReceipt } from '../fakes/fakeReceipt';

module.exports = createFunctions({
  verifyReceipt: (receipt) => Promise.resolve(decodeFakeReceipt(receipt)),
});
