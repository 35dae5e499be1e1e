/** How long a released page is assumed to keep its velocity. */
const PROJECTION_SEC = 0.3
const MIN_PAGE_FRACTION = 1 / 3

interface Pan {
  translationX: number
  translationY: number
  velocityX: number
}

/**
 * Returns the index change for a swipe that `Gallery` would snap back. By itself it turns the page
 * only for a flick within 175 ms or a drag past the middle, and misses an unhurried swipe.
 */
export function computePageStep(pan: Pan, pageWidth: number): -1 | 0 | 1 {
  const distance = Math.abs(pan.translationX)
  if (distance <= Math.abs(pan.translationY) || distance > pageWidth / 2) return 0
  const step = pan.translationX < 0 ? 1 : -1
  const projectedDistance = distance - step * pan.velocityX * PROJECTION_SEC
  return projectedDistance > pageWidth * MIN_PAGE_FRACTION ? step : 0
}
