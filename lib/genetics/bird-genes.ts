import { isEqual, memoize } from 'es-toolkit';

import type { Loft, View } from '@/lib/loft/loft';
import type { Bird, ColourVariety } from '@/lib/records';

import { normalise, type Distribution } from './distribution';
import type { Alleles } from './genotype';
import { getEvidence } from './inference/evidence';
import { buildFamilyGraph, GENETIC_FIELDS, type FamilyGraph } from './inference/family-graph';
import { getLocalWeights, propagate } from './inference/propagation';
import { getStateSpace, isSatisfiable, type Weights } from './inference/states';
import { weighByLinkage, weighBySex } from './inference/z-linkage';
import { joinLoci, type ParentGenes } from './inheritance';
import { LOCUS_BY_ID, Z_LOCI, type Locus } from './loci';

/** Bounds the work for one bird, whatever the size and depth of the loft. */
const FAMILY_LIMIT = 32;
/** Less likely genotypes stay out of predictions, where they would add rows of 0.0 %. */
const MIN_PREDICTED_PROBABILITY = 0.005;
const MAX_CACHED_BIRDS = 2000;
const MAX_CACHED_GRAPHS = 16;

export interface LocusInference {
  /** Every genotype that the records allow, however unlikely. */
  posterior: Distribution<Alleles>;
  /** The records of relatives contradict each other at this locus, so fewer of them were used. */
  hasConflict: boolean;
}

export interface BirdGenes extends ParentGenes {
  /** False if neither the bird's colour nor its entered genes give a genotype that fits its sex. */
  isPredictable: boolean;
  getGraph(): FamilyGraph;
  inferLocus(locus: Locus): LocusInference;
}

const toDistribution = (locus: Locus, weights: Weights) =>
  normalise(getStateSpace(locus).states.map((value, state) => ({ value, probability: weights[state] ?? 0 })));

/** A graph is far larger than its posteriors and quick to rebuild, so only the latest few are retained. */
const recentGraphs = new Map<symbol, FamilyGraph>();

function createGraphLoader(loft: Loft, bird: Bird): () => FamilyGraph {
  const key = Symbol();
  return () => {
    const graph = recentGraphs.get(key) ?? buildFamilyGraph(loft, bird, FAMILY_LIMIT);
    if (recentGraphs.size > MAX_CACHED_GRAPHS) recentGraphs.clear();
    recentGraphs.set(key, graph);
    return graph;
  };
}

function createBirdGenes(loft: Loft, bird: Bird): BirdGenes {
  const getGraph = createGraphLoader(loft, bird);

  const inferSingleLocus = memoize((locus: Locus): LocusInference => {
    const graph = getGraph();
    const localWeights = getLocalWeights(graph.subject, locus, false);
    const weights = graph.mutantLoci.has(locus) ? propagate(graph, locus) : localWeights;
    if (isSatisfiable(weights)) return { posterior: toDistribution(locus, weights), hasConflict: false };
    const nearWeights = propagate(buildFamilyGraph(loft, bird, 0), locus);
    return {
      posterior: toDistribution(locus, isSatisfiable(nearWeights) ? nearWeights : localWeights),
      hasConflict: true,
    };
  });
  function inferLocus(locus: Locus): LocusInference {
    const inference = inferSingleLocus(locus);
    if (!locus.isSexLinked || bird.sex !== 'unknown') return inference;
    const otherLoci = Z_LOCI.filter((other) => other !== locus).map(
      (other) => inferSingleLocus(other).posterior,
    );
    return { ...inference, posterior: weighBySex(inference.posterior, otherLoci) };
  }
  const getLocus = memoize((locus: Locus) =>
    normalise(
      inferLocus(locus).posterior.filter(({ probability }) => probability >= MIN_PREDICTED_PROBABILITY),
    ),
  );

  return {
    isPredictable: hasPredictableGenes(loft, bird),
    getGraph,
    inferLocus,
    getLocus,
    getZGenotypes: memoize(() => weighByLinkage(joinLoci(Z_LOCI, getLocus), getGraph().subject)),
  };
}

export function hasPredictableGenes(loft: Loft, bird: Bird): boolean {
  const { assumed, getWeights } = getEvidence(loft, bird);
  // A colour with two alleles at `St` fits no hen.
  return assumed !== undefined && isSatisfiable(getWeights(LOCUS_BY_ID.St));
}

interface GenesCache {
  genesByBirdId: Map<string, BirdGenes>;
  colours?: readonly ColourVariety[];
}

const genesCache: View<'bird', GenesCache> = {
  type: 'bird',
  build: () => ({ genesByBirdId: new Map() }),
  follow({ genesByBirdId }, before, after) {
    if (GENETIC_FIELDS.some((field) => !isEqual(before?.[field], after?.[field]))) genesByBirdId.clear();
  },
};

/** The genes of `bird` as its colour, entries and relatives reveal them. Each locus is inferred on first use. */
export function inferGenes(loft: Loft, bird: Bird): BirdGenes {
  // A record that is not the loft's current one must not enter the cache.
  if (loft.get('bird', bird.id) !== bird) return createBirdGenes(loft, bird);
  const cache = loft.view(genesCache);
  const colours = loft.all('colourVariety');
  if (cache.colours !== colours || cache.genesByBirdId.size > MAX_CACHED_BIRDS) cache.genesByBirdId.clear();
  cache.colours = colours;
  const genes = cache.genesByBirdId.get(bird.id) ?? createBirdGenes(loft, bird);
  cache.genesByBirdId.set(bird.id, genes);
  return genes;
}
