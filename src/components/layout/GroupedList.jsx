import { groups } from 'd3-array';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import EmptyState from '@/components/common/EmptyState';
import WhenRead from '@/components/common/WhenRead';
import { GUTTER } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/sync/useSync';

/** A virtualized list of `pages`, under a heading for each `groupOf(startedAt)`. */
export default function GroupedList({
  pages,
  groupOf,
  renderHeading,
  renderRow,
  emptyIcon,
  emptyTitle,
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
      {() => (
        <SectionList
          sections={sections}
          keyExtractor={row => row.id}
          renderItem={({ item }) => renderRow(item)}
          renderSectionHeader={({ section }) => (
            <View
              style={[
                styles.heading,
                { backgroundColor: colors.surfaceVariant },
              ]}
            >
              {renderHeading(section.key)}
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={emptyIcon}
              title={emptyTitle}
              advice="Try a longer period, or pull down to sync."
            />
          }
          stickySectionHeadersEnabled
          initialNumToRender={14}
          windowSize={7}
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
