import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { colors } from '../theme/tokens.ts';

type Refresh = (() => Promise<unknown>) | undefined;

export function usePullToRefresh(onRefresh: Refresh): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

/** A screen's content, scrolling, with the gutter and the gap between its parts. */
export function Page({ children, onRefresh }: { children: ReactNode; onRefresh?: Refresh }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 p-4"
    >
      {children}
    </ScrollView>
  );
}

export interface Section<Item> {
  key: string;
  title?: ReactElement;
  items: readonly Item[];
}

interface Props<Item> {
  sections: readonly Section<Item>[];
  renderRow(item: Item, first: boolean): ReactElement;
  /** Scrolls along above the cards. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?: Refresh;
  onEndReached?: () => void;
}

interface Line {
  key: string;
  draw(): ReactElement;
  top: boolean;
  bottom: boolean;
}

/** Is not redrawn when the list only mounts more lines. */
const CardLine = memo(function CardLine({ line: { draw, top, bottom } }: { line: Line }): ReactElement {
  const corners = `${top ? 'rounded-t-card border-t pt-1' : ''} ${bottom ? 'mb-3 rounded-b-card border-b pb-1' : ''}`;
  return <View className={`border-x border-hairline bg-card px-4 ${corners}`}>{draw()}</View>;
});

const drawLine = ({ item }: { item: Line }): ReactElement => <CardLine line={item} />;

/** Cards of rows, of any length: only the rows near the screen are drawn. */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: Props<Item>): ReactElement {
  const lines = sections.flatMap(({ key, title, items }): Line[] => {
    const rows = items.map((item, index) => {
      const top = !title && index === 0;
      return {
        key: `${key} ${item.id}`,
        draw: () => renderRow(item, top),
        top,
        bottom: index === items.length - 1,
      };
    });
    return title && rows.length > 0 ? [{ key, draw: () => title, top: true, bottom: false }, ...rows] : rows;
  });
  return (
    <FlatList
      tabIndex={0}
      data={lines}
      renderItem={drawLine}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh(onRefresh)}
      onEndReached={onEndReached}
      initialNumToRender={10}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow p-4"
    />
  );
}
