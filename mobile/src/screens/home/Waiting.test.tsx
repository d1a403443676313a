import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithApp } from '../../../jest/renderWithApp';
import { Waiting } from './Waiting';

const rows = (name: string, length: number) =>
  Array.from({ length }, (_, key) => <Text key={key}>{name}</Text>);

test('a long list is cut short, with a way to the rest', async () => {
  const { navigated } = await renderWithApp(
    <Waiting signatures={rows('Release', 5000)} requests={rows('Logos', 4)} />,
  );
  expect(screen.getAllByText('Release')).toHaveLength(3);
  expect(screen.getAllByText('Logos')).toHaveLength(4);

  fireEvent.press(screen.getByText('4,997 more signature requests'));

  expect(navigated.mock.lastCall[0].payload.params.params).toEqual({ segment: 'signatures' });
});
