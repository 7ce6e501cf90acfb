/** Phones already act as the finger lifts, so a control needs no more props. */
export const pressOnRelease = () => null;
