import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import EraseDialog from './EraseDialog';
import RestoreButton from './RestoreButton';

/** What still works when the stored data does not. */
export default function WaysOut() {
  const { colors } = useTheme();
  const [isErasing, setErasing] = useState(false);
  return (
    <>
      <RestoreButton />
      <ActionButton
        mode="text"
        textColor={colors.error}
        onPress={() => setErasing(true)}
      >
        Delete all data
      </ActionButton>
      {isErasing && <EraseDialog onCancel={() => setErasing(false)} />}
    </>
  );
}
