import type { PickersAdapter } from '../../native/adapters/pickers';

function chooseFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserPickers: PickersAdapter = {
  async pickImages(maxCount) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
  },

  async pickDocument() {
    const [file] = await chooseFiles({});
    return file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null;
  },
};
