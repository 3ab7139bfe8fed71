import { createStore } from 'zustand/vanilla';
import type { Backend } from '../../src/services/Backend';
import { withOfflineBackend } from './offlineBackend';

const observer = { onSnapshot: jest.fn(), onError: jest.fn() };

function setUpBackend({ isOffline }: { isOffline: boolean }) {
  const settings = createStore(() => ({ isOffline }));
  const unsubscribe = jest.fn();
  const stub = {
    pairingApi: { deletePair: jest.fn() },
    transport: { deleteRecord: jest.fn(), subscribeToPair: jest.fn(() => unsubscribe) },
    purchaseApi: {},
    pushGateway: {},
    blobStore: {},
  };
  const backend = withOfflineBackend(stub as unknown as Backend, settings);
  return { backend, settings, stub, unsubscribe };
}

it('rejects a function call as unavailable while offline', async () => {
  const { backend } = setUpBackend({ isOffline: true });

  const call = backend.pairingApi.deletePair('pair');

  await expect(call).rejects.toMatchObject({ code: 'unavailable' });
});

it('does not send a write while offline', () => {
  const { backend, stub } = setUpBackend({ isOffline: true });

  void backend.transport.deleteRecord('pair', 'record');

  expect(stub.transport.deleteRecord).not.toHaveBeenCalled();
});

it('sends a deferred write on going online', async () => {
  const { backend, settings, stub } = setUpBackend({ isOffline: true });
  const write = backend.transport.deleteRecord('pair', 'record');

  settings.setState({ isOffline: false });
  await write;

  expect(stub.transport.deleteRecord).toHaveBeenCalledWith('pair', 'record');
});

it('closes a subscription on going offline', () => {
  const { backend, settings, unsubscribe } = setUpBackend({ isOffline: false });
  backend.transport.subscribeToPair('pair', observer);

  settings.setState({ isOffline: true });

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('opens a suspended subscription on going online', () => {
  const { backend, settings, stub } = setUpBackend({ isOffline: true });
  backend.transport.subscribeToPair('pair', observer);

  settings.setState({ isOffline: false });

  expect(stub.transport.subscribeToPair.mock.calls).toEqual([['pair', observer]]);
});

it('does not open a subscription that ended while offline', () => {
  const { backend, settings, stub } = setUpBackend({ isOffline: true });
  const endSubscription = backend.transport.subscribeToPair('pair', observer);
  endSubscription();

  settings.setState({ isOffline: false });

  expect(stub.transport.subscribeToPair).not.toHaveBeenCalled();
});
