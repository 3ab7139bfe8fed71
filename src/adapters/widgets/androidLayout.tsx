import type { JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import type {
  ArtNode,
  LayoutNode,
  StackNode,
  TextNode,
} from '../../features/widgets/layouts/layoutNodes';
import {
  buildWidgetLayout,
  WIDGET_PADDING,
  WIDGET_RADIUS,
  type WidgetLayout,
  type WidgetSize,
} from '../../features/widgets/layouts/widgetLayout';
import type { WidgetData, WidgetLink } from '../../services/WidgetData';
import { serializeSvg } from '../../theme/art/serializeSvg';

/** Each `fontFamily` is the name of a file that config/widgets copies into the app's assets. */
const STYLE_BY_VARIANT: Record<TextNode['variant'], TextWidgetStyle> = {
  heading: { fontFamily: 'Fraunces_600SemiBold', fontWeight: '600' },
  caption: { fontFamily: 'DMSans_400Regular' },
  captionStrong: { fontFamily: 'DMSans_600SemiBold', fontWeight: '600' },
  label: { fontFamily: 'DMSans_600SemiBold', fontWeight: '600', letterSpacing: 1 },
};

/** A bottom-aligned LinearLayout aligns its text children by their baselines. */
const ALIGN_ITEMS = { center: 'center', baseline: 'flex-end' } as const;

interface NodeProps<Node> {
  node: Node;
  layout: WidgetLayout;
  isInRow?: boolean;
}

function getClickProps({ url, accessibilityLabel }: WidgetLink): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

/** A LinearLayout adds the weighted share to a child's own length, so that length must be 0. */
function getStackSize({ node, isInRow }: NodeProps<StackNode>): FlexWidgetStyle {
  if (isInRow) return node.isFlexible ? { width: 0, flex: 1 } : {};
  return node.isFlexible
    ? { width: 'match_parent', height: 0, flex: 1 }
    : { width: 'match_parent' };
}

function AndroidStack({ node, layout, isInRow }: NodeProps<StackNode>) {
  return (
    <FlexWidget
      {...(node.link && getClickProps(node.link))}
      style={{
        ...getStackSize({ node, layout, isInRow }),
        flexDirection: node.direction,
        flexGap: (node.gap ?? 0) * layout.scale,
        alignItems: node.align && ALIGN_ITEMS[node.align],
      }}
    >
      {renderNodes(node.children, layout, node.direction === 'row')}
    </FlexWidget>
  );
}

function AndroidText({ node, layout }: NodeProps<TextNode>) {
  return (
    <TextWidget
      text={node.variant === 'label' ? node.text.toUpperCase() : node.text}
      maxLines={node.lineCount}
      truncate="END"
      // The widget is a bitmap of fixed size, which would clip scaled text.
      allowFontScaling={false}
      style={{
        ...STYLE_BY_VARIANT[node.variant],
        fontSize: node.size * layout.scale,
        color: layout.theme.colors[node.color] as HexColor,
      }}
    />
  );
}

function AndroidArt({ node, layout }: NodeProps<ArtNode>) {
  const width = node.width * layout.scale;
  const size = {
    width: Math.round(width),
    height: Math.round((width * node.bounds.height) / node.bounds.width),
  };
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={serializeSvg(node.shapes, node.bounds)} style={size} />
      <FlexWidget style={{ ...size, alignItems: 'center', justifyContent: 'center' }}>
        {renderNodes(node.children, layout)}
      </FlexWidget>
    </OverlapWidget>
  );
}

function renderNodes(nodes: LayoutNode[], layout: WidgetLayout, isInRow = false): JSX.Element[] {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'stack':
        return <AndroidStack key={index} node={node} layout={layout} isInRow={isInRow} />;
      case 'text':
        return <AndroidText key={index} node={node} layout={layout} />;
      case 'art':
        return <AndroidArt key={index} node={node} layout={layout} />;
    }
  });
}

/** The library calls these components as plain functions, so they can use no hooks or fragments. */
export function renderAndroidLayout(data: WidgetData, size: WidgetSize): JSX.Element {
  const layout = buildWidgetLayout(data, size);
  const { gradientStart, background } = layout.theme.colors;
  return (
    <FlexWidget
      {...getClickProps(data.content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: Math.round(WIDGET_PADDING * layout.scale),
        borderRadius: WIDGET_RADIUS,
        backgroundGradient: {
          from: gradientStart as HexColor,
          to: background as HexColor,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {renderNodes([layout.root], layout)}
    </FlexWidget>
  );
}
