export interface BrightnessService {
  /** Sets full brightness and prevents screen sleep. Idempotent. */
  maximizeBrightness(): void;
  /** Restores the previous brightness and screen sleep. Idempotent. */
  restoreBrightness(): void;
}
