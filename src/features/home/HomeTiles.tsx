import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import type { CountdownTarget } from '../../domain/countdownTargets';
import { useAreRecordsLoaded } from '../../hooks/useAppStore';
import { useIsLargeText, useTextScale } from '../../hooks/useTextScale';
import { spacing } from '../../theme/tokens';
import { cardStyles } from './cardStyles';
import { MilestoneTile } from './MilestoneTile';
import { MomentTile } from './MomentTile';
import { PartnerTile } from './PartnerTile';
import { PlanTile } from './PlanTile';

/** The narrowest window in which the 3:2 row fits, at a text scale of 1. */
const MIN_ROW_WINDOW_WIDTH = 345;

export function HomeTiles({ targets }: { targets: readonly CountdownTarget[] }) {
  const areRecordsLoaded = useAreRecordsLoaded();
  const isRow = useWindowDimensions().width / useTextScale() >= MIN_ROW_WINDOW_WIDTH;
  const isLargeText = useIsLargeText();
  const areSmallTilesInRow = !isRow && !isLargeText;
  const smallTileStyle = areSmallTilesInRow ? styles.half : styles.growing;

  const milestone = targets.find((target) => target.kind === 'milestone');
  const plan = targets.find((target) => 'plan' in target);
  const largeTile = plan ? <PlanTile target={plan} /> : <MomentTile />;
  return (
    <View style={styles.tiles}>
      <View style={[styles.tiles, isRow && styles.row, isRow && styles.mainRow]}>
        <View style={isRow && styles.wideColumn}>
          {areRecordsLoaded ? largeTile : <Card style={cardStyles.largeTile} />}
        </View>
        <View
          style={[styles.tiles, isRow && styles.narrowColumn, areSmallTilesInRow && styles.row]}
        >
          <View style={smallTileStyle}>{milestone && <MilestoneTile target={milestone} />}</View>
          <View style={smallTileStyle}>
            <PartnerTile />
          </View>
        </View>
      </View>
      {areRecordsLoaded && plan && <MomentTile isWide={!isLargeText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  mainRow: { minHeight: 156 },
  wideColumn: { flex: 3 },
  narrowColumn: { flex: 2 },
  half: { flex: 1 },
  growing: { flexGrow: 1 },
});
