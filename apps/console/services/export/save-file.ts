// Hands a file to the phone's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveFile(name: string, mimeType: string, content: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
