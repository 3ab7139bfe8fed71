import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

it('announces a message when it appears', () => {
  const { rerender } = renderHook(useAnnouncement);

  rerender('Title is required');

  expect(announce.mock.calls).toEqual([['Title is required']]);
});

it('announces a changed value, but not the initial one', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '18:00' });

  rerender('18:01');

  expect(announce.mock.calls).toEqual([['18:01']]);
});
