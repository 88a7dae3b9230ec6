import type { AxiosInstance } from 'axios';
import { LIMITS } from '../../../domain/limits';
import type { MeasurementProfile, MeasurementProfileInput } from '../../../domain/measurements';
import type { Page } from '../../../domain/wire';

export interface MeasurementsApi {
  /** All of them: the per-user limit fits in one page. */
  listProfiles(): Promise<MeasurementProfile[]>;
  /** A repeated `clientId` overwrites the profile that it created, so a retry adds no copy. */
  createProfile(
    profile: MeasurementProfileInput & { clientId?: string },
  ): Promise<MeasurementProfile>;
  updateProfile(profileId: string, profile: MeasurementProfileInput): Promise<MeasurementProfile>;
  deleteProfile(profileId: string): Promise<void>;
}

function getProfilePath(profileId: string): string {
  return `/measurements/${encodeURIComponent(profileId)}`;
}

export function createMeasurementsApi(http: AxiosInstance): MeasurementsApi {
  return {
    async listProfiles() {
      const params = { limit: LIMITS.measurementProfileCount };
      return (await http.get<Page<MeasurementProfile>>('/measurements', { params })).data.items;
    },
    createProfile: async (profile) =>
      (await http.post<MeasurementProfile>('/measurements', profile)).data,
    updateProfile: async (profileId, profile) =>
      (await http.put<MeasurementProfile>(getProfilePath(profileId), profile)).data,
    async deleteProfile(profileId) {
      await http.delete(getProfilePath(profileId));
    },
  };
}
