import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { FormField } from '@/ui/form-field';
import { QueryView } from '@/ui/query-view';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

test('a disabled button says why, and neither it nor a busy one can be pressed', async () => {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Pay" disabledReason="Choose a time first" onPress={onPress} />
      <Button label="Save" busy onPress={onPress} />
    </>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Choose a time first')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a group of chips adds and removes choices', async () => {
  const onChange = jest.fn();
  const options = ['Silk', 'Cotton'].map((label) => ({ value: label, label }));
  render(<ChipGroup multiple label="Fabric" options={options} value={['Silk']} onChange={onChange} />);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Cotton', checked: false }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Silk', checked: true }));
  expect(onChange.mock.calls).toEqual([[['Silk', 'Cotton']], [[]]]);
});

test('a stepper stops at its limit', async () => {
  const onChange = jest.fn();
  render(<Stepper label="quantity" value={2} max={2} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
  await userEvent.press(screen.getByRole('button', { name: 'Decrease quantity' }));
  expect(onChange.mock.calls).toEqual([[1]]);
});

test('a heading with figures reads as one phrase', () => {
  render(
    <Text variant="title" level={1}>
      Order 1042, ₹1,25,000
    </Text>,
  );
  expect(screen.getByRole('heading', { name: 'Order 1042, ₹1,25,000' })).toBeOnTheScreen();
});

test('a refused field shows its error and keeps what was typed', async () => {
  const resolver = () => ({ values: {}, errors: { pin: { message: 'Enter 6 digits' } } });
  function Form() {
    const { control, handleSubmit } = useForm({ defaultValues: { pin: '' }, resolver });
    return (
      <>
        <FormField control={control} name="pin" label="PIN code" />
        <Button label="Save" onPress={handleSubmit(jest.fn())} />
      </>
    );
  }
  render(<Form />);
  await userEvent.type(screen.getByLabelText('PIN code'), '560');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 6 digits');
  expect(screen.getByLabelText('PIN code')).toHaveDisplayValue('560');
});

describe('a query', () => {
  const error = new Error('The shop could not be reached.');
  const show = (query) =>
    render(
      <QueryView query={{ error: null, fetchStatus: 'idle', ...query }} empty={<Text>No orders yet</Text>}>
        {(names) => <Text>{names.join()}</Text>}
      </QueryView>,
    );

  test.each([
    ['keeps its data when a refetch fails', { data: ['Kanjivaram'], error }, 'Kanjivaram'],
    ['says when it is empty', { data: [] }, 'No orders yet'],
    ['says when it waits for a connection', { fetchStatus: 'paused' }, 'You’re offline'],
  ])('%s', (_, query, words) => {
    show(query);
    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  test('that failed can be tried again', async () => {
    const refetch = jest.fn();
    show({ error, refetch });
    expect(screen.getByText(error.message)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(refetch).toHaveBeenCalledWith();
  });
});
