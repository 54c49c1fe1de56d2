import type { World } from './world';

export function addDemoEvents(_world: World) {}
