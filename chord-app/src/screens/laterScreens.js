// Launch runs only the Builder's code. A navigator's `getComponent` asks for these when they show.

export { getDesigner, prefetchDesigner } from './designerLoader';

export const getArticle = () => require('./ArticleScreen').default;
export const getExplorer = () => require('./ExplorerScreen').default;
export const getProgressions = () => require('./ProgressionsScreen').default;
export const getSettings = () => require('./SettingsScreen').default;
export const getUpgrade = () => require('./UpgradeScreen').default;
