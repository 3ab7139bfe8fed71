import { screen, userEvent } from '@testing-library/react-native';
import { deliverNote, listNudges, setOnline } from '../../../test/devices/partnerDevices';
import { actAndSync, pressControl, renderPairedApp } from '../../../test/renderPairedApp';
import { HOUR_MS } from '../../domain/durations';
import { NOTE_TTL_MS } from '../../domain/expiry';

async function submitNote(text: string) {
  await userEvent.paste(screen.getByLabelText('Note'), text);
  await pressControl('Send note');
}

it('shows the local time of the partner', async () => {
  await renderPairedApp('/partner');

  expect(screen.getByText('20:00 in Tokyo · 8 h ahead')).toBeOnTheScreen();
});

describe('the composer', () => {
  it('sends a suggestion', async () => {
    const { ren } = await renderPairedApp('/partner');
    await userEvent.clear(screen.getByLabelText('Note'));

    await pressControl('I miss you');
    await pressControl('Send note');

    expect(listNudges(ren)).toMatchObject([{ data: { text: 'I miss you' } }]);
  });

  it('shows the limit for a note of 121 characters', async () => {
    await renderPairedApp('/partner');

    await submitNote('a'.repeat(121));

    expect(screen.getByText('Note can have up to 120 characters.')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    const { mia } = await renderPairedApp('/partner');
    mia.services.storage.isFull = true;

    await submitNote('Landed');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Landed');
  });
});

describe('the feed', () => {
  it('shows the time that a note has left', async () => {
    const { ren, advanceTime } = await renderPairedApp('/partner');
    await actAndSync(() => deliverNote(ren));

    await actAndSync(() => advanceTime(HOUR_MS));

    expect(screen.getByLabelText('Ren: Miss you. Fades in 23 h')).toBeOnTheScreen();
  });

  it('keeps a note on a long press', async () => {
    const { ren } = await renderPairedApp('/partner');
    await actAndSync(() => deliverNote(ren));

    await userEvent.longPress(screen.getByLabelText(/^Ren: Miss you/));

    expect(await screen.findByText('You kept this')).toBeOnTheScreen();
  });

  it('offers to send a note again that was queued for 24 hours', async () => {
    const { mia, advanceTime } = await renderPairedApp('/partner');
    await actAndSync(() => setOnline(mia, false));
    await submitNote('Landed');
    await actAndSync(() => advanceTime(NOTE_TTL_MS));
    await screen.findByLabelText('You: Landed. Not sent');

    await pressControl('Send again');

    expect(await screen.findByLabelText('You: Landed. Sending…')).toBeOnTheScreen();
  });
});

describe('activity on another tab', () => {
  it('clears the badge when the Partner tab is opened', async () => {
    const { ren } = await renderPairedApp('/story');
    await actAndSync(() => deliverNote(ren));

    await pressControl(/^Partner, 1/, 'tab');

    expect(await screen.findByLabelText('Partner')).toBeSelected();
  });

  it('opens the note of a flower from its banner', async () => {
    const { ren } = await renderPairedApp('/story');
    await actAndSync(() => ren.runtime.partner.sendFlower({ type: 'rose', note: 'For you' }));

    await pressControl('Ren: Sent you a flower');

    expect(await screen.findByText('Ren sent this')).toBeOnTheScreen();
  });
});

it('celebrates a match when the mood of the partner is chosen', async () => {
  const { ren } = await renderPairedApp('/partner', { isPremium: true });
  await actAndSync(() => ren.runtime.partner.saveMood({ mood: 'calm' }));

  await pressControl('Mood. You: Not shared yet. Ren: Calm');
  await pressControl('Calm', 'radio');

  expect(await screen.findByText('You both feel the same today.')).toBeOnTheScreen();
});

describe('a note that is kept with its button', () => {
  async function renderWithKeptNote() {
    const pair = await renderPairedApp('/partner');
    await actAndSync(() => deliverNote(pair.ren));
    await pressControl('Keep this note');
    return pair;
  }

  it('can be removed on the Kept screen', async () => {
    await renderWithKeptNote();
    await pressControl('Kept');

    await pressControl('Remove from Kept');
    await pressControl('Remove');

    expect(await screen.findByText('Nothing kept yet')).toBeOnTheScreen();
  });

  it('can be opened after unpairing', async () => {
    const { mia } = await renderWithKeptNote();
    await actAndSync(() => mia.runtime.sync.pairing.leavePair());

    await pressControl(/^Kept/);

    expect(await screen.findByText('“Miss you”')).toBeOnTheScreen();
  });
});
