import type { Biometrics, BiometricsType } from '@/platform/biometrics';

export class FakeBiometrics implements Biometrics {
  availableType: BiometricsType | null = 'face';
  /** Whether the next prompts recognise the user. */
  isRecognized = true;
  promptCount = 0;

  async getAvailableType(): Promise<BiometricsType | null> {
    return this.availableType;
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    return this.availableType !== null && this.isRecognized;
  }
}
