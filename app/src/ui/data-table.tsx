import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { space, touchTarget } from './tokens';
import { useLayout } from './use-layout';
import { useRefresh } from './use-refresh';

export interface Column<Item> {
  title: string;
  /** Text and numbers are set for you. It may hold no control, since the row is one. */
  cell: (item: Item) => ReactNode;
  /** A fixed width; otherwise the column takes `flex` shares (1 by default) of what is left. */
  width?: number;
  flex?: number;
  align?: 'right';
  /** Dropped when the table is short of room, as it is beside an open detail. */
  optional?: boolean;
}

interface DataTableProps<Item> {
  label: string;
  rows: readonly Item[];
  rowKey: (item: Item) => string;
  columns: readonly Column<Item>[];
  /** What a row holds where columns do not fit. */
  compactRow: (item: Item) => ReactNode;
  selectedKey?: string | null;
  onSelect: (item: Item) => void;
  onEndReached?: () => void;
  onRefresh?: () => unknown;
}

const columnsFrom = 520;
const allColumnsFrom = 820;

function cellStyle<Item>({ width, flex = 1, align }: Column<Item>): ViewStyle {
  return { ...(width ? { width } : { flex }), alignItems: align ? 'flex-end' : 'flex-start' };
}

/** Fills its parent and scrolls itself. */
export function DataTable<Item>(props: DataTableProps<Item>) {
  const { label, rows, rowKey, columns, compactRow, selectedKey, onSelect } = props;
  const styles = useStyles();
  const layout = useLayout();
  const refresh = useRefresh(props.onRefresh);
  const [width, setWidth] = useState(layout.width);
  const compact = !layout.wide || width < columnsFrom;
  const shown = columns.filter((column) => !column.optional || width >= allColumnsFrom);
  const rowStyle = [
    styles.row,
    compact ? styles.compact : styles.cells,
    { paddingHorizontal: layout.gutter },
  ];

  function renderRow({ item }: { item: Item }) {
    const content = compact
      ? compactRow(item)
      : shown.map((column) => <Cell key={column.title} column={column} item={item} />);
    const selected = rowKey(item) === selectedKey;
    return (
      <Pressable
        aria-current={selected}
        feedback={selected ? 'fade' : 'wash'}
        onPress={() => onSelect(item)}
        style={[rowStyle, selected && styles.selected]}
      >
        {content}
      </Pressable>
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={styles.fill}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {!compact && rows.length > 0 && (
        <View style={[rowStyle, styles.head]}>
          {shown.map((column) => (
            <View key={column.title} style={cellStyle(column)}>
              <Text variant="eyebrow" tone="muted" numberOfLines={1}>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
      )}
      <FlashList
        data={rows}
        keyExtractor={rowKey}
        renderItem={renderRow}
        onEndReached={props.onEndReached}
        keyboardShouldPersistTaps="handled"
        // A new row at the top must come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        {...refresh}
      />
    </View>
  );
}

function Cell<Item>({ column, item }: { column: Column<Item>; item: Item }) {
  const value = column.cell(item);
  return (
    <View style={cellStyle(column)}>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="small" align={column.align} numberOfLines={2}>
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fill: { flex: 1 },
  row: { minHeight: touchTarget, borderBottomWidth: 1, borderColor: colours.line, outlineOffset: -2 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.xs },
  compact: { justifyContent: 'center', gap: space.xxs, paddingVertical: space.md },
  head: { minHeight: 36, borderColor: colours.gold },
  selected: { backgroundColor: colours.primarySoft },
}));
