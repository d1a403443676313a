import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithApp } from '../../jest/renderWithApp';
import { Button } from './controls/Button';
import { useSubmit } from './form/useSubmit';
import { Touchable } from './Touchable';

it('counts a double tap on a button as one', async () => {
  const pressed = jest.fn();
  await renderWithApp(<Button label="Send" onPress={pressed} />);
  for (const timestamp of [0, 150, 1000]) {
    fireEvent.press(screen.getByRole('button'), {
      nativeEvent: { pageX: 300, pageY: 700, timestamp },
    });
  }
  expect(pressed).toHaveBeenCalledTimes(2);
});

it('sends a form once at a time, again with the same seed after a failure, and not after success', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('lost')).mockResolvedValue('Sent');
  function Form() {
    const { submit, data, error } = useSubmit(send);
    return <Button label={data ?? error?.message ?? 'Send'} onPress={submit} />;
  }
  await renderWithApp(<Form />);
  for (const name of ['Send', 'lost', 'Sent']) {
    const button = await screen.findByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
  }
  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0]);
});

it('drops the second tap of a double tap only when the first put something else there', async () => {
  const opened = jest.fn();
  function Cell() {
    const [name, setName] = useState('Ceremony');
    return <Touchable aria-label={name} onPress={() => (opened(name), setName('IMG_1.jpg'))} />;
  }
  await renderWithApp(<Cell />);
  for (const timestamp of [0, 150, 1000, 1150]) {
    fireEvent.press(screen.getByRole('button'), {
      nativeEvent: { pageX: 90, pageY: 200, timestamp },
    });
  }
  expect(opened.mock.calls.flat()).toEqual(['Ceremony', 'IMG_1.jpg', 'IMG_1.jpg']);
});
