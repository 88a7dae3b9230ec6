import type { MeasurementProfile } from '../../../domain/measurements';
import { useServices } from '../../context/ServicesContext';
import { useResource, type Resource } from '../useResource';

export const PROFILES_KEY = ['measurements'];

export function useMeasurementProfiles(): Resource<MeasurementProfile[]> {
  return useResource(PROFILES_KEY, useServices().api.measurements.listProfiles);
}
