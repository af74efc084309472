import { downloadBlob } from './fileTransfer';

function saveBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const sharing = {
  async shareBytes({ fileName, mimeType, bytes }) {
    saveBlob(new Blob([bytes], { type: mimeType }), fileName);
  },

  async shareDownload({ fileName }, { onProgress, ...request }) {
    const onDownloadProgress = ({ loaded }) => onProgress(loaded);
    saveBlob(await downloadBlob({ ...request, onDownloadProgress }), fileName);
  },
};
