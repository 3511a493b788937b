// Asks the user for a file. The browser streams it from disk when it is sent.
import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-file';

export const pickFile: typeof Phone.pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, sizeBytes: file.size, read: async () => file };
};
