const STEPS = 4;
const STEP_MS = 12;

/** Turns a player down, because pausing in mid-wave clicks. Answers with what cancels it. */
export function fadeOut(player, fromVolume, clock, onSilent) {
  let cancelStep;
  function step(stepsLeft) {
    if (stepsLeft === 0) return onSilent();
    cancelStep = clock.after(STEP_MS, () => step(stepsLeft - 1));
    player.volume = fromVolume * (stepsLeft / STEPS) ** 2;
  }
  step(STEPS - 1);
  return () => cancelStep();
}
