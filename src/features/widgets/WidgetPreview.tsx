import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/art/Drawing';
import { Text } from '../../components/Text';
import type { WidgetData } from '../../services/WidgetData';
import type { LayoutNode } from './layouts/layoutNodes';
import {
  buildWidgetLayout,
  WIDGET_PADDING,
  WIDGET_RADIUS,
  type WidgetSize,
} from './layouts/widgetLayout';

const TONE_BY_COLOR = {
  foreground: 'default',
  mutedForeground: 'muted',
  accent: 'accent',
} as const;

function renderNodes(nodes: LayoutNode[], scale: number) {
  return nodes.map((node, index) => <PreviewNode key={index} node={node} scale={scale} />);
}

function PreviewNode({ node, scale }: { node: LayoutNode; scale: number }) {
  switch (node.type) {
    case 'stack':
      return (
        <View
          style={[
            { flexDirection: node.direction, alignItems: node.align, gap: (node.gap ?? 0) * scale },
            node.isFlexible && styles.flexible,
          ]}
        >
          {renderNodes(node.children, scale)}
        </View>
      );
    case 'text':
      return (
        <Text
          variant={node.variant}
          tone={TONE_BY_COLOR[node.color]}
          size={node.size * scale}
          maxScale={1}
          numberOfLines={node.lineCount}
        >
          {node.text}
        </Text>
      );
    case 'art':
      return (
        <View>
          <Drawing shapes={node.shapes} bounds={node.bounds} width={node.width * scale} />
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {renderNodes(node.children, scale)}
          </View>
        </View>
      );
  }
}

export function WidgetPreview({ data, width, height }: WidgetSize & { data: WidgetData }) {
  const { root, scale, theme } = useMemo(
    () => buildWidgetLayout(data, { width, height }),
    [data, width, height],
  );
  return (
    <View accessible role="img" aria-label={data.content.accessibilityLabel}>
      <LinearGradient
        colors={[theme.colors.gradientStart, theme.colors.background]}
        style={{
          width,
          height,
          padding: WIDGET_PADDING * scale,
          borderRadius: WIDGET_RADIUS * scale,
        }}
      >
        <PreviewNode node={root} scale={scale} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center' },
});
