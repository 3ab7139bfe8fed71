import { act, screen, userEvent } from '@testing-library/react-native';
import { INVITE_TTL_MS } from '../../../contract/limits';
import { buildMomentData } from '../../../test/builders';
import {
  createPairedRuntimes,
  openInvitation,
  startDevice,
  type DeviceOptions,
} from '../../../test/devices/pairedRuntimes';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import { createFakeLinks } from '../../../test/fakes/fakeLinks';
import { renderApp } from '../../../test/renderApp';
import { actAndSync, pressControl } from '../../../test/renderPairedApp';
import { buildPairingLink, formatPairingCode } from '../../domain/pairingCode';
import { OFFLINE_BANNER_DELAY_MS } from './OfflineBanner';

const OFFLINE_BANNER = 'Offline – will send later';

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('/invite', () => {
  async function renderInvitation() {
    const server = createFakeServer();
    const { runtime, services } = await startDevice(server);
    await renderApp(runtime, '/invite');
    await screen.findByText('Expires in 23 h 59 min');
    return { server, services, code: (await runtime.sync.pairing.getInvitationCode())! };
  }

  it('copies the code', async () => {
    const { services, code } = await renderInvitation();

    await pressControl('Copy');

    expect(await services.clipboard.readText()).toBe(formatPairingCode(code));
  });

  it('shares the link', async () => {
    const { services, code } = await renderInvitation();

    await pressControl('Share invite link');

    expect(services.shareSheet.sharedTexts[0]).toContain(buildPairingLink(code));
  });

  it('shows that the code expired after 24 hours', async () => {
    const { services } = await renderInvitation();

    await actAndSync(() => services.clock.advanceTime(INVITE_TTL_MS));

    expect(await findHeading('This code has expired')).toBeOnTheScreen();
  });

  async function renderSuccessScreen() {
    const { server, services, code } = await renderInvitation();
    const partner = await startDevice(server, { name: 'Ren' });
    await actAndSync(() => partner.runtime.sync.pairing.joinPair(code));
    await findHeading('You’re paired');
    return services;
  }

  it('requests no notification permission over the success screen', async () => {
    const { notifications } = await renderSuccessScreen();

    expect(notifications.requestCount).toBe(0);
  });

  it('requests notification permission once the user leaves the success screen', async () => {
    const { notifications } = await renderSuccessScreen();

    await pressControl('Say hello');

    expect(notifications.requestCount).toBe(1);
  });

  it('reports that pairing is unavailable in a build without a backend', async () => {
    const { runtime } = await startDevice(createFakeServer(), { services: { loadBackend: null } });

    await renderApp(runtime, '/invite');

    expect(await findHeading('Pairing is unavailable')).toBeOnTheScreen();
  });
});

describe('/pair', () => {
  async function renderJoinScreen(getOptions: (link: string) => DeviceOptions = () => ({})) {
    const server = createFakeServer();
    const code = await openInvitation(await startDevice(server));
    const { runtime, services } = await startDevice(server, getOptions(buildPairingLink(code)));
    await renderApp(runtime, '/pair');
    return { services, code };
  }

  it('reduces a pasted invitation to its code', async () => {
    const { services, code } = await renderJoinScreen();
    await services.clipboard.writeText(`Count our days with me: ${buildPairingLink(code)}`);

    await pressControl('Paste');

    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(formatPairingCode(code));
  });

  it('asks for the name of a user who has not entered one', async () => {
    await renderJoinScreen(() => ({ name: '' }));

    expect(screen.getByLabelText('Your name (optional)')).toBeOnTheScreen();
  });

  it('explains the format of an incomplete code', async () => {
    await renderJoinScreen();
    await userEvent.paste(screen.getByLabelText('Pairing code'), '7KQM');

    await pressControl('Join');

    expect(await screen.findByText(/^A code has six groups/)).toBeOnTheScreen();
  });

  it('sends nothing for a link until the user joins', async () => {
    const { services } = await renderJoinScreen((link) => ({
      services: { links: createFakeLinks(link) },
    }));

    await findHeading('You’re invited');

    expect(services.loadBackend).not.toHaveBeenCalled();
  });

  it('reports that the device is already paired', async () => {
    const { first } = await createPairedRuntimes();

    await renderApp(first.runtime, '/pair');

    expect(await findHeading('Already paired')).toBeOnTheScreen();
  });

  it('offers an export before "Someone new" erases the story', async () => {
    const { first } = await createPairedRuntimes();
    await first.runtime.sync.pairing.leavePair();
    const view = await renderApp(first.runtime, '/pair');

    await pressControl(/^Someone new/);
    await pressControl('Export my story first');

    expect(view.getPathname()).toBe('/export');
  });
});

it('asks for an undecided start date on any screen', async () => {
  const { second } = await createPairedRuntimes({}, { startDate: '2024-04-20' });

  await renderApp(second.runtime, '/privacy');

  expect(await screen.findByRole('radio', { name: /^20 April 2024/ })).toBeOnTheScreen();
});

describe('the offline banner', () => {
  async function renderWithPendingChange() {
    const { first } = await createPairedRuntimes();
    first.services.network.setOnline(false);
    await renderApp(first.runtime, '/partner');
    await actAndSync(() => first.runtime.store.createRecord('moment', buildMomentData()));
  }

  it('is hidden before a change has been pending for 2 s', async () => {
    await renderWithPendingChange();

    await act(() => jest.advanceTimersByTimeAsync(OFFLINE_BANNER_DELAY_MS - 1));

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('is shown once a change has been pending for 2 s', async () => {
    await renderWithPendingChange();

    await act(() => jest.advanceTimersByTimeAsync(OFFLINE_BANNER_DELAY_MS));

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});
