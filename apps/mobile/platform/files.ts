import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

const EXPORTS = 'exports';
/** Where the picker leaves its copy of a chosen file. */
const PICKED = 'DocumentPicker';

/** Null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type is offered: mail and chat apps often save JSON as plain text or as an unknown type.
  const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
  return asset ? new File(asset.uri) : null;
}

/** The copy stays until the next launch, because the receiving app may read it after the share sheet closes. */
export async function handOverFile(name: string, parts: readonly string[]): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  for (const part of parts) file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
}

export async function clearCachedFiles(): Promise<void> {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
