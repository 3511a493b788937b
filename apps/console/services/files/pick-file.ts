// Asks the user for a file, through the phone's document picker.
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array | Blob>;
}

/** Undefined when the user backs out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset && { name: asset.name, sizeBytes: asset.size ?? 0, read: () => new File(asset.uri).bytes() };
}
