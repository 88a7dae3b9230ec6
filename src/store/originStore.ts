import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceKm, type Position } from '../../domain/geo';
import type {
  LocationFailure,
  LocationPurpose,
  LocationService,
} from '../services/location/locationService';
import type { City } from '../utils/cities';

/** A smaller change between two fixes is noise, and not worth a new search. */
const MIN_MOVEMENT_KM = 0.1;

/** The point that distances are measured from. */
export type Origin =
  | { source: 'device' | 'map'; position: Position }
  | { source: 'city'; position: Position; cityName: string };

export interface OriginState {
  isRestored: boolean;
  /** The device position or city, which is kept between launches. */
  savedOrigin: Origin | null;
  /** A point chosen on the map. It overrides `savedOrigin` until the next choice or launch. */
  mapOrigin: Origin | null;
  isLocating: boolean;
  locationFailure: LocationFailure | null;
  /** Keeps a chosen city. Otherwise locates the device, with `accountCity` as the fallback. */
  resolveOrigin: (accountCity: City | undefined) => Promise<void>;
  /** Locates the device without any system prompt, unless the user chose another origin. */
  refreshOrigin: () => Promise<void>;
  /** Resolves to whether the origin is now the device's position. */
  chooseDeviceLocation: () => Promise<boolean>;
  chooseCity: (city: City) => void;
  chooseMapPosition: (position: Position) => void;
}

function createCityOrigin({ name, lat, lng }: City): Origin {
  return { source: 'city', position: { lat, lng }, cityName: name };
}

function moveDeviceOrigin(previous: Origin | null, position: Position): Origin {
  const isUnmoved =
    previous?.source === 'device' && getDistanceKm(previous.position, position) < MIN_MOVEMENT_KM;
  return isUnmoved ? previous : { source: 'device', position };
}

export function selectOrigin(state: OriginState): Origin | null {
  return state.mapOrigin ?? state.savedOrigin;
}

export function createOriginStore(location: LocationService): StoreApi<OriginState> {
  // Counts lookups and choices, so that a slow fix never replaces a later choice.
  let latestRequestId = 0;

  return createStore<OriginState>((set, get) => {
    async function locateDevice(
      purpose: LocationPurpose,
      fallback: Origin | null = null,
    ): Promise<boolean> {
      const requestId = ++latestRequestId;
      set({ isLocating: true });
      const result = await location.findPosition(purpose);
      if (requestId !== latestRequestId) return false;

      const { savedOrigin } = get();
      if (result.status === 'found') {
        applyChoice({
          savedOrigin: moveDeviceOrigin(savedOrigin, result.position),
          mapOrigin: null,
        });
        return true;
      }
      const isRevoked = result.status === 'denied' && savedOrigin?.source === 'device';
      set({
        isLocating: false,
        locationFailure: result.status,
        savedOrigin: savedOrigin && !isRevoked ? savedOrigin : fallback,
      });
      return false;
    }

    function applyChoice(choice: Partial<Pick<OriginState, 'savedOrigin' | 'mapOrigin'>>): void {
      latestRequestId += 1;
      set({ ...choice, isLocating: false, locationFailure: null });
    }

    return {
      isRestored: false,
      savedOrigin: null,
      mapOrigin: null,
      isLocating: false,
      locationFailure: null,
      async resolveOrigin(accountCity) {
        if (get().savedOrigin?.source === 'city') return;
        await locateDevice('search', accountCity && createCityOrigin(accountCity));
      },
      async refreshOrigin() {
        const origin = selectOrigin(get());
        const followsDevice = origin === null || origin.source === 'device';
        if (followsDevice && !get().isLocating) await locateDevice('refresh');
      },
      chooseDeviceLocation: () => locateDevice('search'),
      chooseCity: (city) => applyChoice({ savedOrigin: createCityOrigin(city), mapOrigin: null }),
      chooseMapPosition: (position) => applyChoice({ mapOrigin: { source: 'map', position } }),
    };
  });
}
