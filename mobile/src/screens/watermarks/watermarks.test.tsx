import * as watermarks from '@glassine/core/api/contracts/watermarks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { MarkingNotice } from './MarkingNotice';
import { WatermarkScreen } from './WatermarkScreen';

jest.mock('@react-native-community/slider', () => ({ __esModule: true, default: 'Slider' }));

test('a text mark is shown as it is chosen and saved encrypted, on Free and with no brand', async () => {
  const { api, routes, everythingSent } = sharingServer();
  routes.set(watermarks.getOwnWatermark, () => ({ settingsEnc: null }));
  routes.set(watermarks.putWatermark, () => ({}));
  const told = jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  const drawWatermark = jest.fn(async (preview) => ({ preview, thumbnail: preview }));
  await renderWithApp(<WatermarkScreen />, { api, services: { drawWatermark } });

  await type('Words', ' Northlight ');
  await press('Repeat across the photo', 'switch');
  await press('Bottom left', 'radio');
  await act(async () => fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 75));
  const chosen = { text: 'Northlight', isTiled: false, across: 0, down: 1, opacity: 0.75 };
  await waitFor(() => expect(drawWatermark.mock.lastCall[1]).toMatchObject(chosen));
  await press('Save');

  await waitFor(() => expect(told).toHaveBeenCalledWith('Watermark saved'));
  expect(everythingSent()).toContain('"usesLogo":false');
  expect(everythingSent()).not.toContain('Northlight');
});

test('a viewer is told what is waiting, what is left out, and who can finish it', async () => {
  const { api, routes } = sharingServer();
  const progress = { total: 40, marked: 28, waiting: 12, withoutPreview: 1 };
  routes.set(watermarks.getMarkingProgress, () => progress);
  const open = { workspace: { role: 'viewer' } };
  await renderWithApp(<MarkingNotice open={open} galleryId="proofs" />, { api });

  await screen.findByText('12 photos are waiting for their watermark');
  expect(screen.getByText(/while an editor has Glassine open/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 picture has no preview/)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 70 });
});
