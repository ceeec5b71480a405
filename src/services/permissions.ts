export type PermissionName = 'location' | 'camera' | 'notifications';

/** Approximate-only location counts as `granted`. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  /** Never prompts. Android reports a past denial as `undetermined`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt. `PushService` requests notifications. */
  requestPermission(name: 'location' | 'camera'): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
