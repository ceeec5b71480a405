import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { Catalog, PropertyMap } from '../domain/content';
import { contentSchema, propertyMapSchema } from './validation';

/** A slow response may take longer, as long as bytes keep arriving. */
const INACTIVITY_TIMEOUT_MS = 15_000;

/** Holds only the collections that changed after the requested revision. */
export type CatalogChanges = Partial<Catalog> & { revision: string };

export interface DeviceRegistration {
  pushToken: string;
  favoritePropertyIds: string[];
  updatedAt: string;
}

export interface ApiClient {
  getCatalogChanges(since: string | null): Promise<CatalogChanges>;
  getPropertyMap(propertyId: string): Promise<PropertyMap>;
  putDevice(registration: DeviceRegistration): Promise<void>;
}

/** True when no response arrived: no signal, or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return axios.isAxiosError(error) && !error.response;
}

/** True when the same request can succeed later: no response, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  const status = axios.isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  return isConnectionError(error) || status === 429 || status >= 500;
}

export function createApiClient(
  baseURL: string,
  adapter: AxiosAdapter,
): ApiClient {
  const http = axios.create({ baseURL, adapter });

  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
    };
    restartTimer();
    try {
      const response = await http.request({
        ...config,
        signal: controller.signal,
        onDownloadProgress: restartTimer,
      });
      return response.data;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async getCatalogChanges(since) {
      const params = { since, includeMaps: false };
      return contentSchema.parse(
        await sendRequest({ url: '/content', params }),
      );
    },

    async getPropertyMap(propertyId) {
      const url = `/properties/${encodeURIComponent(propertyId)}/map`;
      return propertyMapSchema.parse(await sendRequest({ url }));
    },

    async putDevice(registration) {
      await sendRequest({
        method: 'PUT',
        url: `/devices/${encodeURIComponent(registration.pushToken)}`,
        data: registration,
      });
    },
  };
}
