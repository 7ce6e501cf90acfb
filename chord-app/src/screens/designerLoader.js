// The Designer brings the gesture, animation and sheet libraries, which launch has no need of.

export const getDesigner = () => require('./DesignerScreen').default;

/** On a phone its code is already in the app. */
export const prefetchDesigner = () => {};
