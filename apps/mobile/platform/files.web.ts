import { planFileText } from '@planner/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  const file = asset?.file;
  return file ? { size: file.size, text: async () => planFileText(await file.arrayBuffer()) } : null;
}

export async function handOverFile(name: string, parts: readonly string[]): Promise<void> {
  const href = URL.createObjectURL(new Blob([...parts], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** A download leaves no copy with the app. */
export async function clearCachedFiles(): Promise<void> {}
