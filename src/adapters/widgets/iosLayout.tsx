import { Gauge, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  scaleEffect,
  textCase,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type * as Data from '../../services/WidgetData';
import type { ThemeColors } from '../../theme/themes';

/**
 * Babel replaces a 'widget' function with its source text, which the widget extension evaluates. It
 * can therefore reference only its own declarations and the unrenamed exports of `@expo/ui`, so the
 * layouts share this one function. The props are empty while iOS draws a placeholder.
 */
export function renderIosLayout(
  { content, colors }: { content?: Data.WidgetContent; colors?: ThemeColors },
  environment: WidgetEnvironment & { showsContainerBackground?: boolean },
) {
  'widget';
  if (!content || !colors) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const family = environment.widgetFamily;
  const isLockScreen = family.startsWith('accessory');
  // StandBy replaces the background with black, on which a light theme's text is illegible.
  const { foreground, mutedForeground, accent } =
    isLockScreen || environment.showsContainerBackground === false
      ? { foreground: 'primary', mutedForeground: 'secondary', accent: 'primary' }
      : colors;
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  const createStyle = (color: string, options: Parameters<typeof font>[0], minScale = 0.8) => [
    font(options),
    foregroundStyle(color),
    minimumScaleFactor(minScale),
  ];
  const createSerifStyle = (color: string, size: number, minScale = 0.4) =>
    createStyle(color, { size, weight: 'semibold', design: 'serif' }, minScale);
  const captionStyle = createStyle(mutedForeground, { size: 12 });
  const labelStyle = captionStyle.concat(textCase('uppercase'), kerning(1));
  const titleStyle = createStyle(foreground, { size: 15, weight: 'semibold' });
  const accentStyle = createStyle(accent, { size: 14, weight: 'semibold' });

  // The extension applies a Text's modifiers twice, so `style` must not contain padding.
  const renderText = (text: string, style: typeof captionStyle, lineCount = 1) => (
    <Text modifiers={style.concat(lineLimit(lineCount))}>{text}</Text>
  );

  // The extension drops a gauge's label slots, so the text is stacked over it. A gauge is 58 pt wide.
  const renderRing = ({ progress, daysTogether }: Data.SmartContent, scale: number) => (
    <ZStack modifiers={[frame({ width: 58 * scale, height: 58 * scale })]}>
      <Gauge
        value={progress}
        modifiers={[gaugeStyle('circularCapacity'), tint(accent), scaleEffect(scale)]}
      />
      <VStack spacing={0} modifiers={[frame({ width: 38 * scale })]}>
        {renderText(daysTogether.value, createSerifStyle(foreground, 16 * scale))}
        {!isLockScreen && renderText(daysTogether.unit, captionStyle)}
      </VStack>
    </ZStack>
  );

  const renderSmart = (smart: Data.SmartContent) => {
    if (family === 'accessoryInline') return <Text>{smart.inlineText}</Text>;
    if (family === 'accessoryCircular') return renderRing(smart, 1);
    if (family === 'systemMedium') {
      return (
        <HStack spacing={22}>
          {renderRing(smart, 2)}
          <VStack alignment="leading" spacing={4} modifiers={[fillWidth]}>
            {renderText(smart.label, labelStyle)}
            {renderText(smart.title, createSerifStyle(foreground, 24, 0.7), 2)}
            {renderText(smart.daysAwayText, accentStyle)}
          </VStack>
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
        {isLockScreen && renderText(smart.daysTogether.accessibilityLabel, captionStyle)}
        {!isLockScreen && [
          renderText(smart.daysTogether.value, createSerifStyle(foreground, 42)),
          renderText(smart.daysTogether.caption, captionStyle),
          <Spacer key="spacer" minLength={0} />,
        ]}
        {renderText(smart.title, titleStyle)}
        {renderText(smart.daysAwayText, accentStyle)}
      </VStack>
    );
  };

  const renderCountdown = (countdown: Data.CountdownContent) => (
    <VStack alignment="leading" spacing={0}>
      <HStack>
        {renderText(countdown.label, labelStyle.concat(fillWidth))}
        {renderText(countdown.emoji, [font({ size: 20 })])}
      </HStack>
      <HStack alignment="firstTextBaseline" spacing={5} modifiers={[fillSpace]}>
        {renderText(countdown.value, createSerifStyle(foreground, 46))}
        {renderText(countdown.unit, captionStyle)}
      </HStack>
      {renderText(countdown.title, titleStyle)}
      {renderText(countdown.dateText, captionStyle)}
    </VStack>
  );

  const renderList = (list: Data.ListContent) => (
    <VStack spacing={family === 'systemLarge' ? 12 : 8}>
      <HStack>
        {renderText(list.label, labelStyle.concat(fillWidth))}
        {renderText(list.countText, captionStyle)}
      </HStack>
      {list.rows.slice(0, family === 'systemLarge' ? undefined : 3).map((row) => (
        <Link key={row.url} destination={row.url}>
          <HStack alignment="firstTextBaseline" spacing={6}>
            {renderText(row.emoji, [font({ size: 18 })])}
            {renderText(row.title, titleStyle.concat(fillWidth))}
            {renderText(row.value, createSerifStyle(accent, 18, 1))}
            {renderText(row.unit, captionStyle)}
          </HStack>
        </Link>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );

  const renderBoard = (board: Data.BoardContent) => (
    <VStack spacing={0}>
      <HStack>
        {renderText(board.title, createSerifStyle(foreground, 21, 0.7).concat(fillWidth))}
        <Image systemName="heart.fill" size={16} color={accent} />
      </HStack>
      <Spacer minLength={0} />
      <HStack alignment="lastTextBaseline" spacing={10}>
        {board.statistics.map((statistic) => (
          <Link key={statistic.url} destination={statistic.url}>
            <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
              {renderText(statistic.value, createSerifStyle(accent, 36))}
              {renderText(statistic.caption, captionStyle)}
            </VStack>
          </Link>
        ))}
      </HStack>
    </VStack>
  );

  const renderMessage = (message: Data.MessageContent) => {
    const symbol = message.messageId === 'locked' ? 'lock.fill' : 'heart.fill';
    if (family === 'accessoryInline') return <Text>{message.action}</Text>;
    if (family === 'accessoryCircular') return <Image systemName={symbol} />;
    const size = isLockScreen || family === 'systemSmall' ? 18 : 26;
    return (
      <VStack alignment="leading" spacing={isLockScreen ? 0 : 4} modifiers={[fillWidth]}>
        <HStack>
          {renderText(message.label, labelStyle.concat(fillWidth))}
          <Image systemName={symbol} size={size * 0.8} color={accent} />
        </HStack>
        <Spacer minLength={0} />
        {renderText(message.title, createSerifStyle(foreground, size, 0.6), isLockScreen ? 1 : 3)}
        {renderText(message.action, accentStyle)}
      </VStack>
    );
  };

  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.gradientStart, colors.background],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  // iOS 16 has neither content margins nor container backgrounds.
  const surfaceModifiers =
    isLockScreen || environment.widgetContentMargins
      ? [containerBackground(isLockScreen ? 'clear' : gradient, 'widget')]
      : [fillSpace, padding({ all: 16 }), background(gradient)];
  const modifiers = surfaceModifiers.concat(
    widgetURL(content.url),
    accessibilityElement('ignore'),
    accessibilityLabel(content.accessibilityLabel),
  );

  return (
    <ZStack modifiers={modifiers}>
      {content.layout === 'smart' && renderSmart(content)}
      {content.layout === 'countdown' && renderCountdown(content)}
      {content.layout === 'list' && renderList(content)}
      {content.layout === 'board' && renderBoard(content)}
      {content.layout === 'message' && renderMessage(content)}
    </ZStack>
  );
}
