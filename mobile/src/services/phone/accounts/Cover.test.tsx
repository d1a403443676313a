import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithApp } from '../../../../jest/renderWithApp';
import { Button } from '../../../components/controls/Button';
import { confirm } from '../../../components/sheet/ask';
import { Sheet } from '../../../components/sheet/Sheet';
import { Cover } from './Cover';

function LockedApp() {
  const [isLocked, setLocked] = useState(true);
  const leave = async () => setLocked(!(await confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  return (
    <>
      <Sheet visible title="IMG_1.jpg is already here" onClose={jest.fn()} />
      {isLocked && (
        <Cover>
          <Button label="Leave" onPress={leave} />
        </Cover>
      )}
    </>
  );
}

test('the lock screen shows its own questions, and keeps the app’s sheets waiting', async () => {
  await renderWithApp(<LockedApp />);
  expect(screen.queryAllByText(/IMG_1/, { includeHiddenElements: true }).length).toBe(0);

  const cover = within(screen.UNSAFE_getByType(Cover));
  for (const name of ['Leave', 'Yes']) {
    await act(async () => void fireEvent.press(cover.getByRole('button', { name })));
  }
  expect(await screen.findByText(/IMG_1/)).toBeOnTheScreen();
});
