export const documentPicker = {
  pickInvoice() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'application/pdf,image/jpeg,image/png';
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), fileName: file.name });
      });
      input.click();
    });
  },
};
