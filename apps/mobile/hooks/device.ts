// Settings that belong to this device. No export holds them and no import changes them.
import { NO_ENTITLEMENT, type Entitlement } from '@planner/core';
import { create } from 'zustand';
import { readDeviceValue, writeDeviceValue } from '@/platform/device-store';

interface DeviceSettings {
  entitlement: Entitlement;
  /** Null when it was never set here, or can't be read. */
  lockEnabled: boolean | null;
  lastExportAt: string | null;
  notificationsAsked: boolean;
}

const DEFAULTS: DeviceSettings = {
  entitlement: NO_ENTITLEMENT,
  lockEnabled: null,
  lastExportAt: null,
  notificationsAsked: false,
};

export const useDevice = create<DeviceSettings>(() => DEFAULTS);

export async function loadDeviceSettings(): Promise<void> {
  const read = async ([key, fallback]: [string, unknown]): Promise<[string, unknown]> => [
    key,
    await readDeviceValue(key)
      .then((text) => JSON.parse(text ?? 'null') ?? fallback)
      .catch(() => fallback),
  ];
  useDevice.setState(Object.fromEntries(await Promise.all(Object.entries(DEFAULTS).map(read))));
}

export async function saveDeviceSetting<Key extends keyof DeviceSettings>(
  key: Key,
  value: DeviceSettings[Key],
): Promise<void> {
  await writeDeviceValue(key, JSON.stringify(value));
  useDevice.setState({ [key]: value });
}
