import { toBase64 } from '@glassine/core/bytes';
import UPNG from '@pdf-lib/upng';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { BrandScreen } from './BrandScreen';
import { pickLogo } from './pickLogo';

const blackOnNothing = new Uint8Array(16 * 16 * 4).fill(255, 3, 4);
const mockPng = toBase64(new Uint8Array(UPNG.encode([blackOnNothing.buffer], 16, 16, 0)));
const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async () => ({ base64: mockPng }) }),
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///logo.png', width: 3000, height: 500 }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));

test('a logo is redrawn to fit, in proportion, and its ink is noted', async () => {
  expect(await pickLogo()).toMatchObject({ mimeType: 'image/png', tone: 'black' });
  expect(mockResize).toHaveBeenCalledWith({ width: 600, height: 100 });
});

test('a name and a logo are saved encrypted, on Free too', async () => {
  const { api, held, everythingSent } = sharingServer();
  const told = jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  await renderWithApp(<BrandScreen />, { api });
  await type('Studio name', 'Northlight Studio');
  expect(screen.getByText('Clients see it on Pro')).toBeOnTheScreen();
  await press('Choose a logo');
  await screen.findByText('Remove logo');

  await press('Save');

  await waitFor(() => expect(told).toHaveBeenCalledWith('Brand saved'));
  expect(held.brand.logo.ciphertext.length).toBeGreaterThan(mockPng.length);
  expect(everythingSent()).not.toContain('Northlight');
  expect(everythingSent()).not.toContain(mockPng);
});

test('a website is tidied and saved encrypted, and a bare handle is sent back', async () => {
  const { api, held, everythingSent } = sharingServer();
  await renderWithApp(<BrandScreen />, { api });
  await type('Website', ' Northlight.example ');
  await type('Social link', '@northlight');
  await press('Save');
  await screen.findByText('Enter a whole address, like instagram.com/yourstudio.');
  expect(held.brand).toBeNull();

  await type('Social link', 'instagram.com/northlight');
  await press('Save');

  await screen.findByDisplayValue('https://northlight.example');
  expect(held.brand).not.toBeNull();
  expect(everythingSent()).not.toContain('northlight.example');
});

test.each([
  ['waits for a logo that is still being read', true],
  ['saves nothing, and does not say so, if that logo cannot be read', false],
])('Save %s', async (_, isReadable) => {
  const { api, held } = sharingServer();
  const told = jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  const warned = jest.spyOn(toast, 'error').mockImplementation(() => undefined);
  told.mockClear();
  let finish = (): void => undefined;
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const image = { saveAsync: async () => ({ base64: mockPng }) };
  mockResize.mockReturnValueOnce({
    renderAsync: () => finished.then(() => (isReadable ? image : Promise.reject(new Error()))),
  });
  await renderWithApp(<BrandScreen />, { api });
  await type('Studio name', 'Northlight Studio');
  await press('Choose a logo');
  await press('Save');
  expect(held.brand).toBeNull();

  await act(async () => finish());

  await waitFor(() => expect(isReadable ? told : warned).toHaveBeenCalled());
  expect(told).toHaveBeenCalledTimes(isReadable ? 1 : 0);
  expect(held.brand).toEqual(
    isReadable ? expect.objectContaining({ logo: expect.anything() }) : null,
  );
});
