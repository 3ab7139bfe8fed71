import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { openStore } from '../../../test/openStore';
import { listTreeValues } from '../../../test/widgets/nativeTree';
import {
  buildPlan,
  buildSnapshot,
  buildSnapshotsByState,
} from '../../../test/widgets/widgetStates';
import { DAY_MS } from '../../domain/durations';
import { COUPLE_RECORD_ID } from '../../domain/records';
import { WIDGET_NAMES, type WidgetName } from '../../domain/widgets';
import { createAppRuntime } from '../../runtime/appRuntime';
import type { WidgetSnapshot } from '../../services/Widgets';
import { registerAndroidWidgetHandler } from './androidWidgetHandler';
import { widgets } from './widgets.android';

// Replaces only the native module, so that the library's own tree builder runs.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const { getWidgetInfo, drawWidgetById } = jest.mocked(AndroidWidget);
const MEDIUM_SIZE = { width: 330, height: 160 };

function listDrawnValues(key: string) {
  return listTreeValues(drawWidgetById.mock.lastCall?.[0], key);
}

async function drawWidget(name: WidgetName, snapshot: WidgetSnapshot, size = MEDIUM_SIZE) {
  getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === name ? [{ widgetName, widgetId: 1, ...size }] : [],
  );
  await widgets.updateWidgets([{ startsAt: 0, snapshot }]);
}

/** Runs the headless task in a new runtime, a day after day 982 was stored. */
async function runHeadlessTask(widgetAction: string) {
  const { store, services } = await openStore();
  await store.saveRecord('couple', COUPLE_RECORD_ID, {
    startDate: '2024-05-02',
    includesToday: false,
  });
  services.clock.advanceTime(DAY_MS);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetHandler(createAppRuntime(services).widgets);
  const [, getTask] = registerTask.mock.lastCall!;
  await getTask()({ widgetAction, widgetName: 'SmartWidget', widgetId: 1, ...MEDIUM_SIZE });
}

beforeEach(() => drawWidgetById.mockClear());

describe.each(Object.entries(buildSnapshotsByState()))('in the %s state', (_, snapshot) => {
  it.each(WIDGET_NAMES)('draws %s with its link', async (name) => {
    await drawWidget(name, snapshot!);

    expect(listDrawnValues('uri')[0]).toBe(snapshot![name].content.url);
    expect(listDrawnValues('text')).not.toEqual([]);
  });
});

describe('the Android layout', () => {
  it.each([
    [330, ['982', 'days', 'UP NEXT', 'Tokyo, at last', 'in 5 days']],
    [150, ['982', 'days together', 'Tokyo, at last', 'in 5 days']],
  ])('adapts the smart widget to a width of %i dp', async (width, expected) => {
    await drawWidget('SmartWidget', buildSnapshot(), { width, height: 160 });

    expect(listDrawnValues('text')).toEqual(expected);
  });

  it.each([
    [0, 3],
    [110, 3],
    [230, 5],
    [400, 8],
  ])('fills a plan list of %i dp with %i rows', async (height, rowCount) => {
    const plans = Array.from({ length: 20 }, (_, index) => buildPlan(index));

    await drawWidget('PlanListWidget', buildSnapshot({ plans }), { width: 330, height });

    expect(listDrawnValues('text').filter((text) => text === 'Concert night')).toHaveLength(
      rowCount,
    );
  });
});

describe('the headless task', () => {
  it('recomputes the widget from storage', async () => {
    await runHeadlessTask('WIDGET_UPDATE');

    expect(listDrawnValues('text')).toContain('983');
  });

  it('draws nothing for a deleted widget', async () => {
    await runHeadlessTask('WIDGET_DELETED');

    expect(drawWidgetById).not.toHaveBeenCalled();
  });
});
