import {createWebPanelView} from './webPanelView';

export const browserViews = {webPanel: createWebPanelView};
