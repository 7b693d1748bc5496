import type { ColorName } from '@/theme';

export type Tone = 'accent' | 'neutral' | 'success' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accentText', background: 'accentSurface' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
