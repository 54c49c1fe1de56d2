import type { World } from './world';

export function addDemoEntries(_world: World) {}
