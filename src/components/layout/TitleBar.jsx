import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '@/components/common/ActionButton';
import { GUTTER } from '@/config/theme';
import { useIsSample, useWorkspaceActions } from '@/hooks/storage/useStorage';

/** The top of every screen, which is why the sample label is here. */
export default function TitleBar({ title, before, after }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isSample = useIsSample();
  const { leaveSample } = useWorkspaceActions();
  return (
    <View
      style={{
        paddingTop: top,
        backgroundColor: isSample ? colors.notice : colors.background,
      }}
    >
      {isSample && (
        <View style={styles.sample}>
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.3}
            style={[styles.title, { color: colors.onNotice }]}
          >
            Sample data
          </Text>
          <ActionButton
            mode="text"
            compact
            textColor={colors.onNotice}
            onPress={leaveSample}
          >
            Leave sample
          </ActionButton>
        </View>
      )}
      <View
        style={[
          styles.bar,
          before && styles.withButton,
          { backgroundColor: colors.background },
        ]}
      >
        {before}
        <Text
          variant="titleLarge"
          accessibilityRole="header"
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
        {after}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  withButton: { paddingLeft: 4 },
  title: { flex: 1 },
});
