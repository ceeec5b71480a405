import type { DirectionsTarget, LinkService } from '../../src/services/links';
import { createEmitter } from './emitter';

export interface FakeLinks extends LinkService {
  openedUrls: string[];
  directionsTargets: DirectionsTarget[];
  sharedTexts: string[];
  initialUrl: string | null;
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  const links: FakeLinks = {
    openedUrls: [],
    directionsTargets: [],
    sharedTexts: [],
    initialUrl: null,
    emitUrl: urls.emit,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openDirections(target) {
      links.directionsTargets.push(target);
    },
    async shareText(text) {
      links.sharedTexts.push(text);
    },
    getInitialUrl: async () => links.initialUrl,
    watchUrls: urls.subscribe,
  };
  return links;
}
