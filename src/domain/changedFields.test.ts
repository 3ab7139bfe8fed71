import { getChangedFields } from './changedFields';

it('reports only the changed fields', () => {
  const fields = { title: 'Concert', emoji: '🎻' };

  expect(getChangedFields(fields, { ...fields, title: 'Opera' })).toEqual({ title: 'Opera' });
});
