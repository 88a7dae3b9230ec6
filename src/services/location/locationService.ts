import { MINUTE_MS } from '../../../domain/dates';
import type { Position } from '../../../domain/geo';

export type LocationFailure = 'denied' | 'unavailable';
type LocationResult = { status: 'found'; position: Position } | { status: LocationFailure };

interface LocationOptions {
  /** Whether the system may ask for the permission, or to switch location on. */
  mayPrompt: boolean;
  isPrecise: boolean;
  /** Starts once the permission is granted. */
  timeoutMs: number;
  maxLastKnownAgeMs?: number;
}

const OPTIONS_BY_PURPOSE = {
  search: { mayPrompt: true, isPrecise: false, timeoutMs: 5000 },
  refresh: { mayPrompt: false, isPrecise: false, timeoutMs: 5000 },
  shopPin: { mayPrompt: true, isPrecise: true, timeoutMs: 15_000, maxLastKnownAgeMs: MINUTE_MS },
} satisfies Record<string, LocationOptions>;

export type LocationPurpose = keyof typeof OPTIONS_BY_PURPOSE;

export interface LocationPlatform {
  requestPermission(options: LocationOptions): Promise<boolean>;
  getCurrentPosition(options: LocationOptions): Promise<Position>;
  getLastKnownPosition(options: LocationOptions): Promise<Position | null>;
}

export interface LocationService {
  /** Uses the last known position when there is no fix before the timeout. Never rejects. */
  findPosition(purpose: LocationPurpose): Promise<LocationResult>;
}

export function createLocationService(platform: LocationPlatform): LocationService {
  function waitForFix(options: LocationOptions): Promise<Position | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), options.timeoutMs);
      void platform
        .getCurrentPosition(options)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    async findPosition(purpose) {
      const options = OPTIONS_BY_PURPOSE[purpose];
      try {
        if (!(await platform.requestPermission(options))) return { status: 'denied' };
        const position =
          (await waitForFix(options)) ?? (await platform.getLastKnownPosition(options));
        return position ? { status: 'found', position } : { status: 'unavailable' };
      } catch (error) {
        console.warn(error);
        return { status: 'unavailable' };
      }
    },
  };
}
