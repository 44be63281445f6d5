import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal, ScrollView, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import * as yup from 'yup';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FormField from '@/components/common/FormField';
import Sheet from '@/components/layout/Sheet';
import { lightTheme } from '@/config/theme';
import useSchemaForm from '@/hooks/common/useSchemaForm';

const { focus } = TextInput.prototype;
const save = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

const wrapper = props => <PaperProvider theme={lightTheme} {...props} />;
const draw = element => render(element, { wrapper });
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const focused = () =>
  focus.mock.contexts.map(input => input.props.accessibilityLabel);

function Form({ names, ...props }) {
  const form = useSchemaForm({ schema: yup.object(), defaultValues: {}, save });
  return names.map(name => (
    <FormField key={name} form={form} name={name} label={name} {...props} />
  ));
}

async function pressReturn(name) {
  const field = screen.getByLabelText(name);
  fireEvent(field, 'submitEditing');
  await settle();
  return field.props.returnKeyType;
}

test('Return moves through the fields as drawn, whenever each came, and only the last submits', async () => {
  draw(<Form names={['price', 'window']} />);
  screen.rerender(<Form names={['price', 'monthly', 'window']} />);
  expect(await pressReturn('price')).toBe('next');
  expect(await pressReturn('monthly')).toBe('next');
  expect(focused()).toEqual(['monthly', 'window']);
  expect(save).not.toHaveBeenCalled();

  screen.rerender(<Form names={['price', 'monthly']} />);
  expect(await pressReturn('monthly')).toBe('done');
  expect(save).toHaveBeenCalledTimes(1);
});

test('a field takes the focus only once its sheet has opened', async () => {
  const sheetWith = name => (
    <Sheet>
      <Form names={[name]} autoFocus />
    </Sheet>
  );
  draw(sheetWith('first'));
  expect(screen.getByLabelText('first').props.autoFocus).toBeUndefined();
  expect(focused()).toEqual([]);
  await settle();
  screen.rerender(sheetWith('second'));
  expect(focused()).toEqual(['first', 'second']);
  await settle();
});

test('a sheet is never presented in the render in which another goes', async () => {
  draw(<Sheet key="list" title="List" />);
  await settle();
  screen.rerender(<Sheet key="one" title="One" />);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await settle();
  expect(screen.getByText('One')).toBeOnTheScreen();
});

test("a dialog's words scroll, and its buttons stay put", async () => {
  draw(
    <ConfirmDialog title="Sure?" confirmLabel="Delete">
      Long words
    </ConfirmDialog>,
  );
  await settle();
  const scrolling = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrolling.getAllByText(/Sure|Long words/)).toHaveLength(2);
  expect(scrolling.queryByLabelText('Delete')).toBeNull();
});
