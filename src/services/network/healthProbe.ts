import axios from 'axios';

const PROBE_TIMEOUT_MS = 8000;

export function getHealthUrl(apiUrl: string): string {
  return `${apiUrl}/health`;
}

/** A 503 is our server reporting a database outage, so it counts as an answer. */
export function probeHealth(apiUrl: string): Promise<boolean> {
  return axios.get(getHealthUrl(apiUrl), { timeout: PROBE_TIMEOUT_MS, validateStatus: null }).then(
    ({ status }) => status === 200 || status === 503,
    () => false,
  );
}
