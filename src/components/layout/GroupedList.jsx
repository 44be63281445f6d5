import { groups } from 'd3-array';
import { memo, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import WhenRead from '@/components/common/WhenRead';
import { GUTTER } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/sync/useSync';
import { EmptyList, ListEnd } from './ListEnd';

// The list draws in batches, and would draw every earlier row again with each.
const Drawn = memo(({ render, value }) => render(value));

/** A virtualized list of `pages` below any `header`, under a heading for each `groupOf(startedAt)`. */
export default function GroupedList({
  pages,
  header,
  groupOf,
  renderHeading,
  renderRow,
  emptyIcon,
  emptyTitle,
  emptyAdvice,
}) {
  const { colors } = useTheme();
  const refresh = usePullToRefresh();
  const sections = useMemo(
    () =>
      groups(pages.data?.rows ?? [], row => groupOf(row.startedAt)).map(
        ([key, data]) => ({ key, data }),
      ),
    [pages.data, groupOf],
  );
  return (
    <WhenRead read={pages}>
      {list => (
        <SectionList
          testID="grouped-list"
          sections={sections}
          keyExtractor={row => row.id}
          renderItem={({ item }) => <Drawn render={renderRow} value={item} />}
          renderSectionHeader={({ section }) => (
            <View
              style={[
                styles.heading,
                { backgroundColor: colors.surfaceVariant },
              ]}
            >
              <Drawn render={renderHeading} value={section.key} />
            </View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyList
              list={list}
              icon={emptyIcon}
              title={emptyTitle}
              advice={emptyAdvice}
            />
          }
          ListFooterComponent={
            sections.length > 0 ? <ListEnd list={list} /> : null
          }
          // Sticky headings are measured wrongly on the web, and the list then stops short.
          stickySectionHeadersEnabled={false}
          initialNumToRender={8}
          maxToRenderPerBatch={5}
          windowSize={5}
          onEndReached={pages.loadMore}
          {...refresh}
        />
      )}
    </WhenRead>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
