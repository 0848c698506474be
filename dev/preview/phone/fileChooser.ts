import type {PhotoLibrary} from '../../../services/photos';

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic,.heif';
  input.multiple = multiple;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const fileChooser: PhotoLibrary = {
  async pick(limit) {
    const files = await chooseFiles(limit > 1);
    return files.slice(0, limit).map(file => URL.createObjectURL(file));
  },
};
