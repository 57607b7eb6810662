// The state of the stand-in phone, which tests set and read.
import type { MemoryDriver } from '@planner/core/testing';

function freshDevice() {
  return {
    database: null as MemoryDriver | null,
    /** Statements that match fail, as on a full disk. */
    failing: null as RegExp | null,
    keychain: new Map<string, string>(),
    authentication: { success: true } as { success: boolean; error?: string },
    secureWindow: false,
    files: new Map<string, string>(),
    pickedUri: null as string | null,
    shared: [] as string[],
    notificationsAllowed: true,
    permissionRequests: 0,
    triggers: new Map<string, { title: string; timestamp: number }>(),
    haptics: [] as string[],
  };
}

export const device = freshDevice();

export function resetDevice() {
  Object.assign(device, freshDevice());
}
