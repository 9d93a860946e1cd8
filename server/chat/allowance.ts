// A token bucket that tells a sender how long to wait. Nothing is refused, so a backlog is only slowed.

export const FRAME_BURST = 300;
export const FRAMES_PER_SECOND = 50;

/** Takes one frame's share and returns 0, or returns the milliseconds until there is one. */
export type Allowance = () => number;

export function createAllowance(): Allowance {
  const msPerFrame = 1000 / FRAMES_PER_SECOND;
  let frames = FRAME_BURST;
  let countedAt = performance.now();
  return () => {
    const now = performance.now();
    frames = Math.min(FRAME_BURST, frames + (now - countedAt) / msPerFrame);
    countedAt = now;
    if (frames < 1) return Math.ceil((1 - frames) * msPerFrame);
    frames -= 1;
    return 0;
  };
}
