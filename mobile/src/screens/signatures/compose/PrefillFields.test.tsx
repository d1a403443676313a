import { PREFILL_SEAT } from '@glassine/core/rules/signatureLimits';
import { dayOf } from '@glassine/core/signatures/dates';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Platform, Text } from 'react-native';
import { renderWithApp } from '../../../../jest/renderWithApp';
import { press } from '../../../../jest/sharing';
import { formatDate } from '../../../locales/format';
import { PrefillFields } from './PrefillFields';

const fields = [
  { id: 'day', seat: PREFILL_SEAT, format: 'date', label: 'Wedding', required: false },
];
const LABEL = 'Wedding (optional)';
const isDialog = Platform.OS === 'android';

function Form() {
  const form = useForm<any>({ defaultValues: { prefill: {} } });
  const values = useWatch({ control: form.control });
  return (
    <>
      <PrefillFields editor={{ form, values, fields } as never} />
      <Text testID="typed">{values.prefill.day ?? ''}</Text>
    </>
  );
}

const typed = () => screen.getByTestId('typed').props.children;
const picker = (): any =>
  isDialog
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByType('DateTimePicker' as never).props;

test('a date starts empty, takes the day that is picked, and can be cleared', async () => {
  await renderWithApp(<Form />);
  expect(typed()).toBe('');

  await press(`${LABEL}, Choose a date`);
  // Android's dialog may yet be cancelled. iOS's calendar shows a day, so the form holds that one.
  if (isDialog) expect(typed()).toBe('');
  else expect(dayOf(typed())!.toDateString()).toBe(picker().value.toDateString());

  const day = new Date(2031, 5, 14, 23, 30);
  await act(async () => picker().onValueChange({}, day));
  expect(dayOf(typed())!.toDateString()).toBe(day.toDateString());
  if (isDialog) await press(`${LABEL}, ${formatDate(day)}`);
  expect(picker().value.toDateString()).toBe(day.toDateString());

  await press(`Clear ${LABEL}`);
  expect(typed()).toBe('');
  await screen.findByRole('button', { name: `${LABEL}, Choose a date` });
});
