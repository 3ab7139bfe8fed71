import type {
  BoardContent,
  CountdownContent,
  ListContent,
  MessageContent,
  WidgetCountdown,
} from '../../../services/WidgetData';
import { createFlexibleColumn, createRow, createText, type LayoutNode } from './layoutNodes';
import {
  createHeader,
  createLockIcon,
  createLogo,
  createNumeral,
  type LayoutContext,
} from './layoutParts';

const LIST_HEADER_HEIGHT = 20;
const MIN_ROW_HEIGHT = 34;
const STATISTIC_GAP = 8;

export function buildCountdownLayout(
  content: CountdownContent,
  { width }: LayoutContext,
): LayoutNode {
  const numeral = createNumeral(content.value, 46, content.unit ? width * 0.7 : width);
  return createFlexibleColumn([
    createHeader(
      createText(content.label, 'label'),
      createText(content.emoji, 'title', { size: 18 }),
    ),
    createFlexibleColumn([]),
    createRow([numeral, createText(content.unit, 'caption')], { align: 'baseline', gap: 5 }),
    createFlexibleColumn([]),
    createText(content.title, 'title', { size: 13 }),
    createText(content.dateText, 'caption'),
  ]);
}

function buildListRow(row: WidgetCountdown): LayoutNode {
  const countdown = createRow(
    [
      createText(row.value, 'serif', { size: 17, color: 'accent' }),
      createText(row.unit, 'caption'),
    ],
    { align: 'baseline', gap: row.unit ? 4 : 0 },
  );
  return createRow(
    [
      createText(row.emoji, 'title', { size: 17 }),
      createFlexibleColumn([createText(row.title, 'title')]),
      countdown,
    ],
    { isFlexible: true, align: 'center', gap: 10, link: row },
  );
}

export function buildListLayout(content: ListContent, { height }: LayoutContext): LayoutNode {
  const rowCapacity = Math.floor((height - LIST_HEADER_HEIGHT) / MIN_ROW_HEIGHT);
  // Spacers fill the unused capacity, so that a short list keeps its row height.
  const rows = Array.from({ length: rowCapacity }, (_, index) => {
    const row = content.rows[index];
    return row ? buildListRow(row) : createFlexibleColumn([]);
  });
  const header = createHeader(
    createText(content.label, 'label'),
    createText(content.countText, 'caption'),
  );
  return createFlexibleColumn([header, createFlexibleColumn(rows)], { gap: 6 });
}

export function buildBoardLayout(
  content: BoardContent,
  { width, theme }: LayoutContext,
): LayoutNode {
  const columnWidth = width / content.statistics.length - STATISTIC_GAP;
  const size = Math.min(
    ...content.statistics.map(({ value }) => createNumeral(value, 36, columnWidth).size),
  );
  const columns = content.statistics.map((statistic) =>
    createFlexibleColumn(
      [
        createText(statistic.value, 'serif', { size, color: 'accent' }),
        createText(statistic.caption, 'caption', { lineCount: 2 }),
      ],
      { link: statistic },
    ),
  );
  return createFlexibleColumn([
    createHeader(createText(content.title, 'serif', { lineCount: 2 }), createLogo(theme, 30)),
    createFlexibleColumn([]),
    createRow(columns, { gap: STATISTIC_GAP }),
  ]);
}

export function buildMessageLayout(content: MessageContent, { theme }: LayoutContext): LayoutNode {
  const icon = content.messageId === 'locked' ? createLockIcon(theme) : createLogo(theme, 26);
  return createFlexibleColumn(
    [
      createHeader(createText(content.label, 'label'), icon),
      createFlexibleColumn([]),
      createText(content.title, 'serif', { size: 18, lineCount: 3 }),
      createText(content.action, 'accent', { size: 13 }),
    ],
    { gap: 4 },
  );
}
