export type Camera = object;
export type MediaStore = object;
