export async function readDeviceValue(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeDeviceValue(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}
