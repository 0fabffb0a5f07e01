import type { AlbumImage } from '../../src/services/device/imageServices';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function readPixelCount(uri: string): Promise<number> {
  const image = new Image();
  return new Promise(resolve => {
    image.onload = image.onerror = () => resolve(image.naturalWidth * image.naturalHeight);
    image.src = uri;
  });
}

export async function pickAlbumImage(): Promise<AlbumImage | null> {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const uri = URL.createObjectURL(file);
  return { uri, mimeType: file.type, pixelCount: await readPixelCount(uri) };
}
