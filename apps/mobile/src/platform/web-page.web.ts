import type * as phone from './web-page';

export const requestedPage: typeof phone.requestedPage = { url: '' };

/** Most sites refuse to be shown in a frame. */
export const showWebPage: typeof phone.showWebPage = (url) => void window.open(url, '_blank', 'noopener,noreferrer');
