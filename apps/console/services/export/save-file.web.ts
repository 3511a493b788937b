// Hands a file to the browser as a download.
import type * as Phone from './save-file';

export const saveFile: typeof Phone.saveFile = async (name, mimeType, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as Uint8Array<ArrayBuffer>], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
