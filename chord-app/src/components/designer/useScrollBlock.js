/** Phones hand a lifted card's touch to the list, so there is no scrolling to block. */
export function useScrollBlock() {}
