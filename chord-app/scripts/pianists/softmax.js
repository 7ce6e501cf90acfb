const ROUNDS = 120;
const FIRST_STEP = 0.25;
// How hard each weight is pulled towards its prior, in voicings' worth of evidence.
const RIDGE = 2;

/** Adds to `slope` how each weight would raise the likelihood of what was chosen. */
function addSlope(slope, weights, { candidates, chosen }) {
  const odds = candidates.map((reads) => {
    let score = 0;
    for (let k = 0; k < reads.length; k++) score += weights[reads[k]];
    return Math.exp(score);
  });
  const share = chosen.length / odds.reduce((sum, each) => sum + each);
  for (const reads of chosen) for (const index of reads) slope[index]++;
  candidates.forEach((reads, i) => {
    for (let k = 0; k < reads.length; k++) slope[reads[k]] -= share * odds[i];
  });
}

/**
 * The weights under which the `chosen` of each choice are likeliest among its `candidates`, by
 * Adam. A candidate is a list of the weights that its score reads.
 */
export function fitSoftmax(choices, prior) {
  const weights = Float64Array.from(prior);
  const [means, squares] = [1, 2].map(() => new Float64Array(prior.length));
  for (let round = 1; round <= ROUNDS; round++) {
    const slope = weights.map((weight, i) => RIDGE * (prior[i] - weight));
    for (const choice of choices) addSlope(slope, weights, choice);
    const step = FIRST_STEP * (1 - (round - 1) / ROUNDS);
    slope.forEach((rise, i) => {
      means[i] += 0.2 * (rise - means[i]);
      squares[i] += 0.1 * (rise ** 2 - squares[i]);
      const spread = Math.sqrt(squares[i] / (1 - 0.9 ** round));
      if (spread > 0) weights[i] += (step * means[i]) / (1 - 0.8 ** round) / spread;
    });
  }
  return weights;
}
