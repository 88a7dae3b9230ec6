export interface ParameterList {
  values: unknown[];
  /** Appends a value and returns its placeholder, such as `$3`. */
  add(value: unknown): string;
}

/** Numbers the parameters of a statement that is assembled from optional conditions. */
export function createParameterList(): ParameterList {
  const values: unknown[] = [];
  return { values, add: (value) => `$${values.push(value)}` };
}
