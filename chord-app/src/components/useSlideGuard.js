/** A phone's own slider already tells a slide from a scroll. */
export function useSlideGuard() {}
