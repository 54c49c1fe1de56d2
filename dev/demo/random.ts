import Random from 'random-js';

export const createRandom = (seed: number) => new Random(Random.engines.mt19937().seed(seed));
