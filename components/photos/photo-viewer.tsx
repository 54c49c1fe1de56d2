export function openPhotoViewer(_birdId: string) {}
