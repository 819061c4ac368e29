import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import native from 'expo-camera/build/ExpoCameraManager';
import { addContact } from '@/services/ledger/contacts';
import { newShopAt } from '../../../dev/acting/new-shop';
import { API_URL, fill, launchSignedIn, sees, t, tap } from './support/app';

jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const shoot = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const preview = () => waitFor(() => screen.UNSAFE_getByType(CameraView));

let shop, karimId;
beforeAll(async () => {
  shop = await newShopAt(API_URL);
  karimId = await addContact(shop, { name: 'Karim', type: 'customer' });
});
beforeEach(() => void native.requestCameraPermissionsAsync.mockClear());

async function openCamera(granted) {
  native.getCameraPermissionsAsync.mockResolvedValue({ granted });
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  await launchSignedIn(shop, `contact/${karimId}/entry/got`);
  await fill(t('kit.amount'), '500');
  await tap(t('kit.photos.take'));
}

test('a photo is taken once the camera is ready, without leaving the app or the form', async () => {
  await openCamera(true);
  const camera = await preview();
  expect(screen.getByRole('button', { name: t('kit.photos.shoot') })).toBeDisabled();
  await act(async () => fireEvent(camera, 'cameraReady'));
  shoot.mockResolvedValue({ uri: 'file:///memo.jpg', width: 1080, height: 1440 });
  await tap(t('kit.photos.shoot'));

  await sees(t('kit.photos.remove'));
  expect(screen.getByLabelText(t('kit.amount'))).toHaveDisplayValue('500');
  expect(native.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('closing the camera during a shot attaches nothing and is no fault', async () => {
  await openCamera(true);
  fireEvent(await preview(), 'cameraReady');
  let unmounted;
  shoot.mockReturnValue(new Promise((_, reject) => (unmounted = reject)));
  await tap(t('kit.photos.shoot'));
  await tap(t('kit.close'));
  await act(async () => unmounted(new Error('Camera unmounted during taking photo process')));

  await sees(t('kit.photos.choose'));
  expect(shop.device.reported).toEqual([]);
});

test('a camera that was refused, or did not start, can be tried again', async () => {
  await openCamera(false);
  await sees(t('kit.photos.refused'));
  native.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await tap(new RegExp(t('stock.scanner.allow')));
  fireEvent(await preview(), 'mountError');
  await sees(t('kit.photos.failed'));
  await tap(new RegExp(t('kit.retry')));
  expect(await preview()).toBeDefined();
});
