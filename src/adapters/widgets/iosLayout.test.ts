import { IOS_FAMILIES_BY_NAME } from '../../../config/widgets/iosFamilies';
import { createIosWidgetRenderer } from '../../../test/widgets/iosWidgetRuntime';
import { listTreeValues } from '../../../test/widgets/nativeTree';
import {
  buildPlan,
  buildSnapshot,
  buildSnapshotsByState,
} from '../../../test/widgets/widgetStates';
import { MINUTE_MS } from '../../domain/durations';
import { WIDGET_NAMES } from '../../domain/widgets';
import type { WidgetData } from '../../services/WidgetData';
import { DEFAULT_THEME } from '../../theme/themes';

const { colors } = DEFAULT_THEME;
const SIZES = WIDGET_NAMES.flatMap((name) =>
  IOS_FAMILIES_BY_NAME[name].map((family) => ({ name, family })),
);

let renderLayout: ReturnType<typeof createIosWidgetRenderer>;

function renderWidget({ content }: WidgetData, widgetFamily: string, environment = {}) {
  const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };
  return renderLayout({ content, colors }, { widgetFamily, widgetContentMargins, ...environment });
}

beforeAll(() => {
  renderLayout = createIosWidgetRenderer();
}, 5 * MINUTE_MS);

describe.each(Object.entries(buildSnapshotsByState()))('in the %s state', (_, snapshot) => {
  it.each(SIZES)('renders $name as $family with its link', ({ name, family }) => {
    const tree = renderWidget(snapshot![name], family);

    expect(listTreeValues(tree, 'url')).toEqual([snapshot![name].content.url]);
    expect([...listTreeValues(tree, 'text'), ...listTreeValues(tree, 'systemName')]).not.toEqual(
      [],
    );
  });
});

describe('the iOS layout', () => {
  it('renders a placeholder with a container background when the props are empty', () => {
    const tree = renderLayout({}, { widgetFamily: 'systemSmall' });

    expect(listTreeValues(tree, '$type')).toEqual(['containerBackground']);
  });

  it.each([
    ['systemSmall', ['982', 'days together', 'Tokyo, at last', 'in 5 days']],
    ['systemMedium', ['982', 'days', 'Up next', 'Tokyo, at last', 'in 5 days']],
    ['accessoryCircular', ['982']],
    ['accessoryRectangular', ['982 days together', 'Tokyo, at last', 'in 5 days']],
    ['accessoryInline', ['in 5 days · Tokyo, at last']],
  ])('shows the text of the smart widget as %s', (family, expected) => {
    const tree = renderWidget(buildSnapshot().SmartWidget, family);

    expect(listTreeValues(tree, 'text')).toEqual(expected);
  });

  it.each([
    ['systemMedium', 3],
    ['systemLarge', 8],
  ])('limits the %s plan list to %i linked rows', (family, rowCount) => {
    const plans = Array.from({ length: 20 }, (_, index) => buildPlan(index));

    const tree = renderWidget(buildSnapshot({ plans }).PlanListWidget, family);

    expect(listTreeValues(tree, 'destination')).toHaveLength(rowCount);
  });

  it('draws its own background on iOS 16, which reports no content margins', () => {
    const environment = { widgetContentMargins: undefined };

    const tree = renderWidget(buildSnapshot().SmartWidget, 'systemSmall', environment);

    expect(listTreeValues(tree, '$type')).toContain('background');
  });

  it('uses system text colours when iOS removes the background', () => {
    const environment = { showsContainerBackground: false };

    const tree = renderWidget(buildSnapshot().SmartWidget, 'systemSmall', environment);

    expect(new Set(listTreeValues(tree, 'color'))).toEqual(new Set(['primary', 'secondary']));
  });
});
