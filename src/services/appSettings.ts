import Constants from 'expo-constants';
import { z } from 'zod';

const appSettingsSchema = z.object({ apiUrl: z.string(), hasAndroidMapsKey: z.boolean() });

/** Reads the `extra` field that app.config.ts validated and wrote at build time. */
export function readAppSettings(): z.output<typeof appSettingsSchema> {
  return appSettingsSchema.parse(Constants.expoConfig?.extra);
}
