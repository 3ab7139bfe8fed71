import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { buildMomentData } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';

async function renderStory(momentFields: object[] = []) {
  const device = await startOnboardedRuntime();
  for (const fields of momentFields)
    await device.store.createRecord('moment', buildMomentData(fields));
  await renderApp(device.runtime, '/story');
  return device;
}

async function enterNewTitle(title: string) {
  await pressButton('Add a moment');
  await userEvent.paste(screen.getByLabelText('Title'), title);
}

/** Presses Android's back button, or makes VoiceOver's escape gesture. */
function goBackFromSheet(title: string) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByLabelText(title), 'accessibilityEscape');
}

describe('the timeline', () => {
  it.each([
    ['2024-05-01', 'Before it began'],
    ['2024-05-02', 'The beginning'],
    ['2024-08-10', 'Day 100'],
  ])('labels a moment on %s "%s"', async (date, expectedLabel) => {
    await renderStory([{ date }]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('renders only the first rows of a long story', async () => {
    await renderStory(Array.from({ length: 200 }, () => ({})));

    expect(screen.getAllByText('First trip').length).toBeLessThan(40);
  });

  it('deletes a moment through its accessibility action', async () => {
    await renderStory([{}]);

    fireEvent(screen.getByRole('button', { name: /^First trip/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressButton('Delete');

    expect(screen.getByText('Add your first moment')).toBeOnTheScreen();
  });
});

describe('the momentId parameter', () => {
  async function renderLinkedMoment() {
    const { runtime, store } = await startOnboardedRuntime();
    const momentId = await store.createRecord('moment', buildMomentData());
    await renderApp(runtime, `/story?momentId=${momentId}`);
    return { store, momentId };
  }

  it('opens its moment', async () => {
    await renderLinkedMoment();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('First trip');
  });

  it('keeps a date that changed while the title was edited', async () => {
    const { store, momentId } = await renderLinkedMoment();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');
    await act(() => store.updateRecord('moment', momentId, { date: '2025-03-01' }));

    await pressButton('Save');

    expect(store.records.getRecord('moment', momentId)?.data).toMatchObject({
      title: 'Lisbon',
      date: '2025-03-01',
    });
  });

  it('keeps the input when the moment is deleted', async () => {
    const { store, momentId } = await renderLinkedMoment();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');

    await act(() => store.deleteRecord(momentId));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });
});

describe('the form', () => {
  it('prefills every field from a suggestion', async () => {
    await renderStory();

    await pressButton('First kiss');
    await pressButton('Add to Our Story');

    expect(
      await screen.findByLabelText('First kiss, 2 May 2024, The beginning, 💋'),
    ).toBeOnTheScreen();
  });

  it.each([
    { title: '   ', expectedError: 'Title can’t be empty.' },
    { title: 'a'.repeat(61), expectedError: 'Title can have up to 60 characters.' },
  ])('reports "$expectedError"', async ({ title, expectedError }) => {
    await renderStory();

    await enterNewTitle(title);
    await pressButton('Add to Our Story');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('counts a joined emoji as one character', async () => {
    await renderStory();

    await enterNewTitle('👩‍❤️‍👨');
    fireEvent(screen.getByLabelText('Title'), 'focus');

    expect(screen.getByText('1/60')).toBeOnTheScreen();
  });

  it('takes an emoji from the keyboard', async () => {
    await renderStory();
    await pressButton('Add a moment');

    await pressButton('More emoji');
    fireEvent.changeText(screen.getByLabelText('Type or paste any emoji'), '🫶🏽');

    expect(await screen.findByRole('radio', { name: '🫶🏽' })).toBeChecked();
  });

  it('saves once after a double tap', async () => {
    const { store } = await renderStory();
    await enterNewTitle('First snow');
    const saveButton = screen.getByRole('button', { name: 'Add to Our Story' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(store.records.listRecords('moment')).toHaveLength(1);
  });

  it('closes without confirmation when it is unchanged', async () => {
    await renderStory();
    await pressButton('Add a moment');

    await pressButton('Close');

    expect(screen.getByText('Add your first moment')).toBeOnTheScreen();
  });

  it('closes only the topmost sheet on the system back action', async () => {
    await renderStory();
    await pressButton('Add a moment');
    await pressButton(/^Date/);

    goBackFromSheet('Date');

    expect(screen.getByRole('heading', { name: 'New moment' })).toBeOnTheScreen();
  });

  it('hides a nested sheet while another screen is open', async () => {
    await renderStory();
    await pressButton('Add a moment');
    await pressButton(/^Date/);

    act(() => router.navigate('/privacy'));

    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  it('discards the input after confirmation', async () => {
    await renderStory();
    await enterNewTitle('First snow');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Add your first moment')).toBeOnTheScreen();
  });

  it('reports an edit of a moment that has since been deleted', async () => {
    const { store } = await renderStory([{}]);
    await pressButton(/^First trip/);
    await act(() => store.deleteRecord(store.records.listRecords('moment')[0]!.id));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/This has been deleted/);
  });
});
