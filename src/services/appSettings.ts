import Constants from 'expo-constants';
import { z } from 'zod';

const appSettingsSchema = z.object({
  apiUrl: z
    .url({
      protocol: /^https?$/,
      error: 'Set API_URL to the address of the server, such as https://api.example.com.',
    })
    .transform((url) => url.replace(/\/+$/, '')),
  hasAndroidMapsKey: z.boolean(),
});

/** Reads the `extra` field that app.config.ts wrote at build time. */
export function readAppSettings(): z.output<typeof appSettingsSchema> {
  const settings = appSettingsSchema.safeParse(Constants.expoConfig?.extra);
  if (!settings.success) throw new Error(z.prettifyError(settings.error));
  return settings.data;
}
