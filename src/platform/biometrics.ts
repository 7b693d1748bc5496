export type BiometricsType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Returns null when the phone has none enrolled. */
  getAvailableType(): Promise<BiometricsType | null>;
  authenticate(promptMessage: string): Promise<boolean>;
}
