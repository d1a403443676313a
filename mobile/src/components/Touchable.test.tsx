import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithApp } from '../../jest/renderWithApp';
import { Touchable } from './Touchable';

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
