import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureText from '@/components/common/FailureText';
import FormField from '@/components/common/FormField';
import { KEY_NAMES, KEY_PAGES } from '@/config/providers';
import useAction from '@/hooks/common/useAction';
import { useHasKey } from '@/hooks/storage/useOverview';
import { ExpectedError } from '@/utils/wording/failures';
import openPage from './openPage';

export default function KeyPanel({ form, name, explanation, onRemove }) {
  const { colors } = useTheme();
  const isSaved = useHasKey()[name];
  const { perform, failure } = useAction();
  const [confirming, setConfirming] = useState(false);
  const label = KEY_NAMES[name];

  async function paste() {
    const text = await Clipboard.getString();
    // Android's module gives a copied image as the word "null".
    if (!text || text === 'null') {
      throw new ExpectedError(
        `There is no text to paste. Copy your ${label} first.`,
      );
    }
    form.setValue(name, text);
    form.clearErrors(name);
  }

  function remove() {
    setConfirming(false);
    perform(() => onRemove(name));
  }

  return (
    <Panel>
      <Caption variant="bodyMedium">{explanation}</Caption>
      <FormField
        form={form}
        name={name}
        label={label}
        hint={
          isSaved ? 'One is saved. Leave this empty to keep it.' : undefined
        }
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        importantForAutofill="no"
      />
      <View style={styles.buttons}>
        <ActionButton
          mode="contained-tonal"
          icon="content-paste"
          accessibilityLabel={`Paste ${label}`}
          onPress={() => perform(paste)}
        >
          Paste
        </ActionButton>
        <ActionButton
          mode="text"
          icon="open-in-new"
          accessibilityLabel={`Get your ${label}`}
          onPress={() => perform(() => openPage(KEY_PAGES[name]))}
        >
          Get one
        </ActionButton>
        {isSaved && (
          <ActionButton
            mode="text"
            compact
            textColor={colors.error}
            accessibilityLabel={`Remove ${label}`}
            onPress={() => setConfirming(true)}
          >
            Remove
          </ActionButton>
        )}
      </View>
      <FailureText>{failure}</FailureText>
      {confirming && (
        <ConfirmDialog
          title={`Remove the ${label}?`}
          confirmLabel="Remove"
          onConfirm={remove}
          onCancel={() => setConfirming(false)}
        >
          Your history and edits stay on this phone.
        </ConfirmDialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
