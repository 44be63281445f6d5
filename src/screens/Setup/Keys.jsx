import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import StackPage from '@/components/layout/StackPage';
import { KEY_NAMES } from '@/config/providers';
import { TOKEN_REFUSED } from '@/config/wording';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { useHasKey, useIsSetUp } from '@/hooks/storage/useOverview';
import { useWorkspaceActions } from '@/hooks/storage/useStorage';
import useKeyEdits from '@/hooks/sync/useKeyEdits';
import RestoreButton from '@/screens/Backup/RestoreButton';
import { ExpectedError } from '@/utils/wording/failures';
import { keysSchema } from '@/utils/input/schemas';
import KeyPanel from './KeyPanel';

const REFUSALS = {
  vehicleToken: `${TOKEN_REFUSED}. Check the Tessie token, and that Tessie is still connected to your Tesla account.`,
  fuelKey:
    'The EIA key was refused. Check it against the email from the EIA, or leave it empty for now.',
};

function explain(name, failures, keys, hasNetwork) {
  const { kind, message } = failures[name];
  if (kind === 'unauthorized') {
    return REFUSALS[name];
  }
  const unchecked = `The ${KEY_NAMES[name]} could not be checked.`;
  if (kind === 'offline' && !hasNetwork) {
    return `${unchecked} No network. Check your connection and try again.`;
  }
  if (name === 'vehicleToken') {
    return `${unchecked} ${message}`;
  }
  const tessieAnswered =
    keys.vehicleToken && failures.vehicleToken?.kind !== 'offline';
  const cause =
    kind === 'offline' && tessieAnswered
      ? 'Tessie answered, but the EIA could not be reached.'
      : message;
  return `${unchecked} ${cause} You can leave it empty for now, and add it later.`;
}

export default function Keys({ navigation, route }) {
  const isOnboarding = route.name === 'Onboarding';
  const hasKey = useHasKey();
  const isSetUp = useIsSetUp();
  const { verifyAndSave, removeKey, hasNetwork } = useKeyEdits();
  const { enterSample } = useWorkspaceActions();
  const form = useSchemaForm({
    schema: keysSchema,
    defaultValues: { vehicleToken: '', fuelKey: '' },
    context: { tokenOptional: hasKey.vehicleToken || isSetUp },
    async save(keys, { setError }) {
      if (!keys.vehicleToken && !keys.fuelKey) {
        throw new ExpectedError('Enter a new key to verify.');
      }
      const failures = await verifyAndSave(keys);
      const names = Object.keys(failures);
      names.forEach(name =>
        setError(name, {
          message: explain(name, failures, keys, hasNetwork()),
        }),
      );
      if (names.length === 0 && !isOnboarding && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <StackPage title={isOnboarding ? 'EV Cost Tracker' : 'Keys'}>
      {isOnboarding && (
        <Text variant="bodyLarge">
          See what your Tesla really costs to drive, and what the same miles
          would have cost in gas.
        </Text>
      )}
      <KeyPanel
        form={form}
        name="vehicleToken"
        explanation="Your drives and charges come from your own Tessie account, which needs an active subscription."
        onRemove={removeKey}
      />
      <KeyPanel
        form={form}
        name="fuelKey"
        explanation="Gas and electricity prices come from the US Energy Information Administration. Its key is free, and you can skip it for now."
        onRemove={removeKey}
      />
      <FailureText>{form.failure}</FailureText>
      <ActionButton busy={form.busy} onPress={form.submit}>
        Verify
      </ActionButton>
      {isOnboarding && (
        <>
          <ActionButton
            mode="outlined"
            disabled={form.busy}
            onPress={enterSample}
          >
            Try with sample data
          </ActionButton>
          <RestoreButton disabled={form.busy} />
        </>
      )}
      <Caption>
        Keys stay in this phone’s keychain. The app only reads from Tessie, and
        collects nothing.
      </Caption>
    </StackPage>
  );
}
