import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime, startRuntime } from '../../../test/startRuntime';
import { selectCouple, selectOwnName, selectPartnerName } from '../../store/selectors';

async function renderOnboarding(languageTag = 'en-GB') {
  const services = createFakeServices();
  services.localization.setPreferences({ languageTags: [languageTag] });
  const device = await startRuntime(services);
  return { ...device, view: await renderApp(device.runtime) };
}

it('shows the day count of the selected date', async () => {
  await renderOnboarding();

  await pressButton('2 January 2027');

  expect(screen.getByText('That’s 7 days since 2 January 2027.')).toBeOnTheScreen();
});

it('saves the start date and the trimmed names', async () => {
  const { store } = await renderOnboarding();

  await pressButton('2 January 2027');
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Mia ');
  fireEvent.changeText(screen.getByLabelText('Partner’s name'), 'Ren');
  await pressButton('Continue');

  expect(selectCouple(store)).toEqual({ startDate: '2027-01-02', includesToday: false });
  expect([selectOwnName(store), selectPartnerName(store)]).toEqual(['Mia', 'Ren']);
});

it('prefills the own name for a new story', async () => {
  const { runtime } = await startOnboardedRuntime();
  await runtime.sync.pairing.startNewStory();

  await renderApp(runtime);

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mia');
});

it('reports a missing date on submit', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Tap a day in the calendar to continue.');
});

it('disables the months after the current one', async () => {
  await renderOnboarding();

  await pressButton('Month: January');

  expect(screen.getByRole('button', { name: 'February' })).toBeDisabled();
});

it('turns includesToday on in Korean', async () => {
  await renderOnboarding('ko-KR');

  expect(screen.getByRole('switch')).toBeChecked();
});

it.each([
  ['I have a code from my partner', '/pair'],
  ['Import a story', '/import'],
])('navigates from "%s" to %s', async (label, expectedPath) => {
  const { view } = await renderOnboarding();

  await pressButton(label);

  expect(view.getPathname()).toBe(expectedPath);
});
