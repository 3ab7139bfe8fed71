import type { FakeDevice } from '../../test/devices/pairedRuntimes';
import { deliverNote, pairMiaAndRen, setForeground } from '../../test/devices/partnerDevices';
import { createFakeLocalization } from '../../test/fakes/fakeLocalization';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { startOnboardedRuntime } from '../../test/startRuntime';
import { SECOND_MS } from '../domain/durations';
import type { AppRuntime } from './appRuntime';
import { runBackgroundRefresh } from './backgroundRefresh';

afterEach(() => jest.useRealTimers());

function startWithLanguageTags(...languageTags: string[]) {
  const localization = createFakeLocalization({ languageTags });
  return startOnboardedRuntime(createFakeServices({ localization }));
}

function formatDayCount({ locale }: AppRuntime) {
  return locale.i18n.t('countdown.dayCount', { count: 1000 });
}

describe('the language', () => {
  it("is the first of the device's languages that has a catalogue", async () => {
    const { runtime } = await startWithLanguageTags('it-IT', 'de-DE', 'fr-FR');

    expect(formatDayCount(runtime)).toBe('1.000 Tage');
  });

  it("is English when none of the device's languages has a catalogue", async () => {
    const { runtime } = await startWithLanguageTags('it-IT');

    expect(formatDayCount(runtime)).toBe('1,000 days');
  });

  it('follows the device on a return to the foreground', async () => {
    const { runtime, services } = await startWithLanguageTags('de-DE');

    services.lifecycle.setForeground(false);
    services.localization.setPreferences({ languageTags: ['ko-KR'] });
    services.lifecycle.setForeground(true);

    expect(formatDayCount(runtime)).toBe('1000일');
  });

  it('follows the setting before subscribers are notified', async () => {
    const { runtime, store } = await startWithLanguageTags('de-DE');
    const observedTexts: string[] = [];
    runtime.locale.subscribe(() => observedTexts.push(formatDayCount(runtime)));

    await store.updateSettings({ language: 'ja' });

    expect(observedTexts).toEqual(['1000日']);
  });

  it('follows the device again when the setting is cleared', async () => {
    const { runtime, store } = await startWithLanguageTags('de-DE');
    await store.updateSettings({ language: 'ja' });

    await store.updateSettings({ language: null });

    expect(formatDayCount(runtime)).toBe('1.000 Tage');
  });
});

describe('notifications', () => {
  async function deliverNoteInBackground(sender: FakeDevice, recipient: FakeDevice) {
    await setForeground(recipient, false);
    await deliverNote(sender);
    await runBackgroundRefresh(recipient.runtime);
    const bodies = recipient.services.notifications.presented.map(({ body }) => body);
    await setForeground(recipient, true);
    return bodies;
  }

  it("use each recipient's language", async () => {
    const { mia, ren } = await pairMiaAndRen();
    await mia.runtime.store.updateSettings({ language: 'pl' });
    await ren.runtime.store.updateSettings({ language: 'ja' });

    const renBodies = await deliverNoteInBackground(mia, ren);
    const miaBodies = await deliverNoteInBackground(ren, mia);

    expect(renBodies).toEqual(['メッセージが届きました']);
    expect(miaBodies).toEqual(['Przesyła Ci liścik']);
  });

  it('are rescheduled in the new language after a change', async () => {
    jest.useFakeTimers();
    const { runtime, services, store } = await startWithLanguageTags('en-GB');
    await runtime.reminders.enableReminders();
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await store.updateSettings({ language: 'de' });
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(await services.notifications.listScheduledNotifications()).toContainEqual(
      expect.objectContaining({
        title: 'Euer Jahrestag: Leder',
        body: 'Noch zwei Wochen. Am 2. Mai ist es so weit.',
      }),
    );
  });
});
