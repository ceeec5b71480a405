import { useMemo } from 'react';
import { useFeedback, useServices, useStores } from '../context/AppContext';
import { buildPhoneUrl, isWebUrl } from '../domain/links';
import type { DirectionsTarget } from '../services/links';

/** Each function reports its own failure in a toast, and never rejects. */
export interface ExternalLinks {
  /** Opens http and https URLs only, and only with a connection. */
  openWebUrl(url: string): Promise<void>;
  callPhone(phone: string): Promise<void>;
  openDirections(target: DirectionsTarget): Promise<void>;
  shareText(text: string): Promise<void>;
}

const LINK_FAILURE_MESSAGE = "That link can't be opened.";

export function useExternalLinks(): ExternalLinks {
  const { links } = useServices();
  const { device } = useStores();
  const { showToast } = useFeedback();

  return useMemo(() => {
    const reportFailure = (action: Promise<void>, message: string) =>
      action.catch(() => showToast({ message }));
    return {
      async openWebUrl(url) {
        if (!isWebUrl(url)) {
          showToast({ message: LINK_FAILURE_MESSAGE });
        } else if (!device.getState().isConnected) {
          showToast({ message: "You're offline. Connect to open this link." });
        } else {
          await reportFailure(links.openUrl(url), LINK_FAILURE_MESSAGE);
        }
      },
      callPhone: phone =>
        reportFailure(
          links.openUrl(buildPhoneUrl(phone)),
          `Couldn't call ${phone}.`,
        ),
      openDirections: ({ name, lat, lng }) =>
        reportFailure(
          links.openDirections({ name, lat, lng }),
          "Couldn't open a maps app.",
        ),
      shareText: text =>
        reportFailure(links.shareText(text), "Couldn't share that."),
    };
  }, [links, device, showToast]);
}
