import { render, screen } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';

import { App } from '../../App';
import { createNativeServices } from '../../platform/createServices';
import { createPendingImportTarget } from '../../services/import/pickedFiles';
import { createStores } from '../../stores/createStores';
import { buildItem } from '../support/buildItem';
import { createDevice, listItems, restartApp, startApp } from '../support/device';
import { createNodePhotoDecoder } from '../support/photoDecoder';
import { createQuadrantPhoto } from '../support/quadrantPhotos';

jest.mock('expo-image-picker');
jest.mock('../../platform/billing', () => ({
  createNativeBilling: jest.requireActual('../../dev/standIns/billing').createStandInBilling,
}));

test('photos picked while the activity was destroyed go to their slot at start-up', async () => {
  const device = createDevice();
  const item = buildItem();
  const slotId = item.slots[2]!.id;
  await (await startApp(device)).itemStore.getState().addItem(item);
  await createPendingImportTarget(device.keyValueStore).write({ itemId: item.id, slotId });
  const jpeg = await createQuadrantPhoto().jpeg().toBuffer();
  device.fileStore.importFile = (_sourceUri, path) => device.fileStore.writeBytes(path, jpeg);
  const asset = { uri: 'file:///cache/picked.jpg', width: 96, height: 128 };
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  const photoDecoder = createNodePhotoDecoder(device.fileStore);
  const services = { ...createNativeServices(), ...device, photoDecoder };

  render(<App services={services} stores={createStores(services, 'cm')} />);

  expect(await screen.findByText(/1\/6/, {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(listItems(await restartApp(device))).toMatchObject([{ photos: [{ slotId }] }]);
});
