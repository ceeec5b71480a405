import type { LinkService } from '../../src/services/links';

/** The panel shows each action that a phone would hand to another app. */
async function reportAction(description: string): Promise<void> {
  window.parent.postMessage({ externalAction: description }, location.origin);
}

/** `phone.html#places/abc` opens `tamarack://places/abc`. */
function getUrlFromHash(): string {
  return `tamarack://${location.hash.slice(1)}`;
}

export const previewLinks: LinkService = {
  openUrl: url => reportAction(`Open ${url}`),
  openDirections: ({ name, lat, lng }) =>
    reportAction(`Directions to ${name} (${lat}, ${lng})`),
  shareText: text => reportAction(`Share: ${text}`),
  getInitialUrl: async () => (location.hash ? getUrlFromHash() : null),
  watchUrls(listener) {
    const handleHashChange = () => listener(getUrlFromHash());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
