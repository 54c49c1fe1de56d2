export function useCloudSync() {}
