/** A `StoredValue` that holds its JSON in memory. */
export function memoryValue(json = 'null') {
  return {
    read: async () => JSON.parse(json),
    write: async (value) => void (json = JSON.stringify(value)),
    remove: async () => void (json = 'null'),
  };
}
