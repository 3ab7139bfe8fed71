import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { spacing } from '../../theme/tokens';
import { TILE_GAP } from './ArtTile';
import { FeedToolbar } from './FeedToolbar';
import { VaseTile } from './flowers/VaseTile';
import { HeartTile } from './heart/HeartTile';
import { MoodTile } from './moods/MoodTile';

/** Everything that scrolls above the feed. */
export const FeedHeader = memo(function FeedHeader() {
  return (
    <>
      <Entrance style={[styles.row, styles.firstRow]}>
        <HeartTile />
        <VaseTile />
      </Entrance>
      <Entrance index={1} style={styles.row}>
        <MoodTile field="mood" />
        <MoodTile field="craving" />
      </Entrance>
      <Entrance index={2}>
        <FeedToolbar />
      </Entrance>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  firstRow: { marginTop: spacing.xs, marginBottom: TILE_GAP },
});
