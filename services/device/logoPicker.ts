import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, LogoPickResult } from '../types';

const LOGO_SIZE_PX = 512;

/** Crops to the centred square, for pickers that return another shape, then resizes. */
async function createSquareLogo(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const side = Math.min(asset.width, asset.height);
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop({
      originX: Math.floor((asset.width - side) / 2),
      originY: Math.floor((asset.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: LOGO_SIZE_PX, height: LOGO_SIZE_PX })
    .renderAsync();
  // PNG keeps transparency, and at this size it is always under the API's 2 MB limit.
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return { uri, name: 'logo.png', mimeType: 'image/png' };
}

export async function pickLogo(): Promise<LogoPickResult> {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  return asset ? { status: 'picked', file: await createSquareLogo(asset) } : { status: 'canceled' };
}
