import ActionButton from '@/components/common/ActionButton';
import FailureText from '@/components/common/FailureText';
import useRestore from '@/hooks/backup/useRestore';
import RestoreSheet from './RestoreSheet';

export default function RestoreButton({ mode = 'outlined', disabled }) {
  const restore = useRestore();
  return (
    <>
      <ActionButton
        mode={mode}
        busy={restore.busy}
        disabled={disabled}
        onPress={restore.pick}
      >
        Restore a backup
      </ActionButton>
      <FailureText>{restore.failure}</FailureText>
      {restore.picked && <RestoreSheet restore={restore} />}
    </>
  );
}
