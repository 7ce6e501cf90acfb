import { create } from 'zustand';

/** The step that the Designer is at: its sheet shows it, and Play can start from it. */
export const useChosenStore = create(() => ({ stepId: null }));

export const chooseStep = (stepId) => useChosenStore.setState({ stepId });
export const useChosenStep = () => useChosenStore((state) => state.stepId);
export const useIsChosen = (stepId) => useChosenStore((state) => state.stepId === stepId);
