export function useStorageMaintenance() {}
