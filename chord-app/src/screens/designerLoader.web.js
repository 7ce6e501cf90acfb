import { lazy } from 'react';

// The Designer brings the gesture, animation and sheet libraries, which launch has no need of.

const load = () => import('./DesignerScreen');
const Designer = lazy(load);

export const getDesigner = () => Designer;

/** Fetches its code soon after launch, so that it opens offline too. A failure is met on opening. */
export const prefetchDesigner = () => load().catch(() => {});
