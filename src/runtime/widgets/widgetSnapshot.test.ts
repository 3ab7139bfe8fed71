import { createDateTime } from '../../../test/builders';
import { buildPlan, buildSnapshot, NO_GRANTS, REUNION } from '../../../test/widgets/widgetStates';
import { WIDGET_NAMES } from '../../domain/widgets';

describe('the smart widget', () => {
  it('shows the day count and the highest-scored target', () => {
    expect(buildSnapshot().SmartWidget.content).toMatchObject({
      daysTogether: { value: '982' },
      title: 'Tokyo, at last',
      daysAwayText: 'in 5 days',
    });
  });

  it('links to the target that it shows', () => {
    expect(buildSnapshot().SmartWidget.content.url).toBe(`twoglow://countdown/${REUNION.id}`);
  });

  it('shows the next anniversary to a free user', () => {
    const { content } = buildSnapshot({ plans: [], grants: NO_GRANTS }).SmartWidget;

    expect(content).toMatchObject({ label: 'Anniversary', title: 'Leather' });
  });
});

describe('the countdown widgets', () => {
  it('count down to the next plan, past a sooner reunion', () => {
    const { content } = buildSnapshot().NextPlanWidget;

    expect(content).toMatchObject({ title: 'Hot spring weekend', value: '14', unit: 'days' });
  });

  it('show "Today!" until the local day of the reunion ends', () => {
    const { content } = buildSnapshot({}, createDateTime('2027-01-14T23:59')).NextReunionWidget;

    expect(content).toMatchObject({ value: 'Today!', unit: '' });
  });

  it('link to Plans when nothing is upcoming', () => {
    const { content } = buildSnapshot({}, createDateTime('2027-01-15T00:00')).NextReunionWidget;

    expect(content).toMatchObject({ messageId: 'noReunion', url: 'twoglow://plans' });
  });
});

describe('the plan list', () => {
  it('lists plans and reunions, soonest first', () => {
    expect(buildSnapshot().PlanListWidget.content).toMatchObject({
      rows: [{ value: '5' }, { value: '14' }, { value: '56' }],
    });
  });

  it('counts the plans beyond its rows', () => {
    const plans = Array.from({ length: 500 }, (_, index) => buildPlan(index));

    const { content } = buildSnapshot({ plans }).PlanListWidget;

    expect(content).toMatchObject({ countText: '500 coming up', rows: { length: 8 } });
  });
});

describe('the relationship board', () => {
  it('shows the day count, the next anniversary and the next milestone', () => {
    expect(buildSnapshot().BoardWidget.content).toMatchObject({
      title: 'Mia & Ren',
      statistics: [
        { value: '982', caption: 'days together' },
        { value: '113', caption: 'to Leather' },
        { value: '18', caption: 'to Day 1,000' },
      ],
    });
  });

  it('has a generic title when a name is missing', () => {
    const { content } = buildSnapshot({ partnerName: '' }).BoardWidget;

    expect(content).toMatchObject({ title: 'The two of us' });
  });
});

describe('without Premium', () => {
  it.each(WIDGET_NAMES.filter((name) => name !== 'SmartWidget'))('locks %s', (name) => {
    const { content } = buildSnapshot({ grants: NO_GRANTS })[name];

    expect(content).toMatchObject({ messageId: 'locked', url: 'twoglow://premium' });
  });

  it('falls back to the default theme', () => {
    expect(buildSnapshot({ grants: NO_GRANTS, themeId: 3 }).SmartWidget.themeId).toBe(0);
  });
});

describe('before onboarding', () => {
  it.each(WIDGET_NAMES)('%s asks for the start date', (name) => {
    expect(buildSnapshot({ couple: null })[name].content).toMatchObject({ messageId: 'notSetUp' });
  });
});
