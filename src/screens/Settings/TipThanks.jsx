import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Notice from '@/components/common/Notice';
import { GUTTER } from '@/config/theme';
import { TIP_THANKS } from '@/config/tips';
import useTipSettling from '@/hooks/tips/useTipSettling';
import { useLateTip } from '@/hooks/tips/useTips';

const ABOVE_TABS = 72;

/** Thanks for a tip that settles later. It stays until closed, since a sheet may be covering it. */
export default function TipThanks() {
  const { bottom } = useSafeAreaInsets();
  const [tip, setTip] = useState(null);
  useLateTip(setTip);
  useTipSettling();
  return (
    tip && (
      <View style={[styles.floating, { bottom: bottom + ABOVE_TABS }]}>
        <Notice
          icon="heart"
          detail="Your tip has gone through."
          actions={{ Close: () => setTip(null) }}
        >
          {TIP_THANKS}
        </Notice>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: GUTTER, right: GUTTER },
});
