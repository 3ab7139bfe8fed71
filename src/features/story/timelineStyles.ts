import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { TIMELINE_WIDTH } from './TimelineStrands';

export const timelineStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  marker: {
    width: TIMELINE_WIDTH,
    height: TIMELINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
