import type { PushNotification } from '@quadlet/core/notifications/notification';
import { z } from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);

const deviceSettingsSchema = z.object({
  isAirplaneMode: z.boolean(),
  isInBackground: z.boolean(),
  notifications: permissionSchema,
  location: permissionSchema,
  photos: permissionSchema,
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** What the workbench, the mailbox and the journeys send to a device with `postMessage`. */
const deviceCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('open-url'), url: z.string() }),
  z.object({ type: z.literal('open-settings') }),
  z.object({ type: z.literal('update-settings'), settings: deviceSettingsSchema.partial() }),
]);
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

export function onDeviceCommand(handleCommand: (command: DeviceCommand) => void): () => void {
  function handleMessage(event: MessageEvent) {
    const command = deviceCommandSchema.safeParse(event.data).data;
    if (command) handleCommand(command);
  }
  addEventListener('message', handleMessage);
  return () => removeEventListener('message', handleMessage);
}

interface DeviceState extends DeviceSettings {
  isSettingsOpen: boolean;
  notification: PushNotification | null;
}

/** The state that a phone's operating system would hold. */
export function createDeviceStore(deviceName: string) {
  return createStore<DeviceState>()(
    persist(
      (): DeviceState => ({
        isAirplaneMode: false,
        isInBackground: false,
        notifications: 'granted',
        location: 'undetermined',
        photos: 'undetermined',
        isSettingsOpen: false,
        notification: null,
      }),
      {
        name: `device/${deviceName}`,
        partialize: ({ isSettingsOpen, notification, ...settings }) => settings,
      },
    ),
  );
}
export type DeviceStore = ReturnType<typeof createDeviceStore>;
