import { lookup } from './lookup';

/** Ancestor-only birds included, since they link a pedigree. */
export const childrenOf = lookup('bird', (bird) => [bird.fatherId, bird.motherId]);
export const youngOfBrood = lookup('bird', (bird) => [bird.broodId]);
export const pairsOfBird = lookup('pair', (pair) => [pair.cockId, pair.henId]);
export const pairsInBox = lookup('pair', (pair) => [pair.nestBoxId]);
export const pairsOfSeason = lookup('pair', (pair) => [pair.season]);
export const broodsOfSeason = lookup('brood', (brood) => [brood.season]);
export const broodsFosteredBy = lookup('brood', (brood) => [brood.fosterPairId]);
export const broodsOfPair = lookup('brood', (brood) => [brood.pairId]);
export const photosOfBird = lookup('photo', (photo) => [photo.birdId]);
export const healthOfBird = lookup('healthEntry', (entry) => [entry.birdId]);
export const resultsOfBird = lookup('showResult', (result) => [result.birdId]);
