import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  deliverSnap,
  listMedia,
  listMediaStates,
  openSnap,
} from '../../../test/devices/mediaDevices';
import { actAndSync, pressControl, renderPairedApp } from '../../../test/renderPairedApp';
import { SECOND_MS } from '../../domain/durations';

const START_X = 300;

function renderPartnerTab() {
  return renderPairedApp('/partner', { isPremium: true });
}

function getRecordButton() {
  return screen.getByRole('button', { name: 'Record a voice note' });
}

/** Calls the handler directly, since `fireEvent` skips a responder that would refuse a new touch. */
function dispatchTouch(handlerName: string, pageX = START_X) {
  return actAndSync(() => getRecordButton().props[handlerName]({ nativeEvent: { pageX } }));
}

async function holdRecordButton() {
  await dispatchTouch('onResponderGrant');
  await actAndSync(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

describe('the record button', () => {
  it('sends on release', async () => {
    await renderPartnerTab();
    await holdRecordButton();

    await dispatchTouch('onResponderRelease');

    expect(screen.getByLabelText('You: Voice note · 0:04. Sent just now')).toBeOnTheScreen();
  });

  it('disables the other buttons of the composer while it is held', async () => {
    await renderPartnerTab();

    await holdRecordButton();

    expect(screen.getByRole('button', { name: 'Send a nudge' })).toBeDisabled();
  });

  it('cancels after a slide', async () => {
    const { mia } = await renderPartnerTab();
    await holdRecordButton();

    await dispatchTouch('onResponderRelease', START_X - 100);

    expect(listMedia(mia)).toEqual([]);
    expect(mia.services.audioRecorder.isMicrophoneInUse).toBe(false);
  });

  it('leaves a draft when the system cancels the touch', async () => {
    await renderPartnerTab();
    await holdRecordButton();

    await dispatchTouch('onResponderTerminate');

    expect(screen.getByRole('button', { name: 'Send voice note' })).toBeOnTheScreen();
  });

  it('shows a hint after a tap', async () => {
    await renderPartnerTab();

    await dispatchTouch('onResponderGrant');
    await dispatchTouch('onResponderRelease');

    expect(screen.getByText(/Hold the microphone to record/)).toBeOnTheScreen();
  });

  it('records without a hold for a screen reader', async () => {
    const { mia } = await renderPartnerTab();
    const button = getRecordButton();

    await actAndSync(() => fireEvent(button, 'accessibilityTap'));
    await actAndSync(() => fireEvent(button, 'accessibilityTap'));
    await pressControl('Send voice note');

    expect(listMedia(mia)).toHaveLength(1);
  });

  it('links to Settings when the microphone is denied', async () => {
    const { mia } = await renderPartnerTab();
    mia.services.audioRecorder.isPermitted = false;
    await holdRecordButton();

    await pressControl('Open Settings');

    expect(mia.services.links.systemSettingsOpenCount).toBe(1);
  });
});

describe('the snap sheet', () => {
  it('links to Settings when the camera is denied', async () => {
    const { mia } = await renderPartnerTab();
    mia.services.photos.pickResult = { status: 'denied' };
    await pressControl('Send a snap');
    await pressControl('Take a photo');

    await pressControl('Open Settings');

    expect(mia.services.links.systemSettingsOpenCount).toBe(1);
  });

  it('retries a failed send without another photo', async () => {
    const { server } = await renderPartnerTab();
    server.blobStore.failureCode = 'unavailable';
    await pressControl('Send a snap');
    await pressControl('Choose a photo');
    await pressControl('Send snap');
    server.blobStore.failureCode = null;

    await pressControl('Try again');

    expect(await screen.findByLabelText('You: Snap. Sent just now')).toBeOnTheScreen();
  });
});

describe('a received snap', () => {
  async function renderViewer() {
    const { mia, ren } = await renderPartnerTab();
    await actAndSync(() => deliverSnap(ren));
    await pressControl(/New snap/);
    return { mia, image: await screen.findByLabelText('Snap') };
  }

  it('stays unopened while its image loads', async () => {
    const { mia } = await renderViewer();

    expect(listMediaStates(mia)).toEqual(['sent']);
  });

  it('starts its viewing period once its image has loaded', async () => {
    const { mia, image } = await renderViewer();

    await actAndSync(() =>
      fireEvent(image, 'load', { nativeEvent: { source: { width: 3, height: 4 } } }),
    );

    expect(listMediaStates(mia)).toEqual(['opened']);
  });

  it('is kept by a long-press on its bubble', async () => {
    const { mia, ren } = await renderPartnerTab();
    await actAndSync(async () => openSnap(mia, await deliverSnap(ren)));

    await userEvent.longPress(screen.getByRole('button', { name: /^Ren: Snap/ }), {
      duration: 600,
    });

    expect(await screen.findByLabelText('Ren: Snap. You kept this')).toBeOnTheScreen();
  });
});
