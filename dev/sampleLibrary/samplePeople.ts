/** An invented person. Lengths are in the units of `drawPortrait`, where the eyes are at y = 0. */
export interface SamplePerson {
  skin: string;
  hair: string;
  iris: string;
  lips: string;
  hairStyle: 'long' | 'bob' | 'short' | 'curly';
  /** From the face's center line. */
  cheekX: number;
  jawX: number;
  eyeX: number;
  noseX: number;
  mouthX: number;
  noseY: number;
  mouthY: number;
  chinY: number;
  eyeHeight: number;
  browWidth: number;
  hasBeard?: boolean;
  hasGlasses?: boolean;
}

/** The proportions were searched for, so that the embedder finds every two of these people far apart. */
// prettier-ignore
export const SAMPLE_PEOPLE: SamplePerson[] = [
  { skin: '#F0C4A4', hair: '#A5502A', iris: '#4F7A58', lips: '#C8625C', hairStyle: 'long', cheekX: 70.5, jawX: 42.5, eyeX: 32.5, noseX: 7.5, mouthX: 24.5, noseY: 31, mouthY: 53, chinY: 100, eyeHeight: 9.5, browWidth: 4.5 },
  { skin: '#8A5536', hair: '#1C1411', iris: '#2E1B10', lips: '#7A3F36', hairStyle: 'short', cheekX: 72, jawX: 60, eyeX: 30.5, noseX: 20, mouthX: 30, noseY: 33, mouthY: 60, chinY: 116, eyeHeight: 5.5, browWidth: 5.5, hasBeard: true },
  { skin: '#EBC39A', hair: '#1E1A1C', iris: '#2B1C14', lips: '#C56B68', hairStyle: 'bob', cheekX: 73.5, jawX: 53, eyeX: 35.5, noseX: 16.5, mouthX: 17, noseY: 38, mouthY: 61, chinY: 101, eyeHeight: 5, browWidth: 3.5 },
  { skin: '#E8B79C', hair: '#C9C5BF', iris: '#5B7C99', lips: '#BC7F72', hairStyle: 'short', cheekX: 70, jawX: 60, eyeX: 29, noseX: 19.5, mouthX: 26, noseY: 39.5, mouthY: 66.5, chinY: 114.5, eyeHeight: 5.5, browWidth: 5, hasGlasses: true },
  { skin: '#B27A50', hair: '#2A1A14', iris: '#3A2114', lips: '#9C4444', hairStyle: 'curly', cheekX: 69, jawX: 48, eyeX: 33, noseX: 17, mouthX: 35, noseY: 34, mouthY: 58, chinY: 109, eyeHeight: 10, browWidth: 6 },
  { skin: '#DDA97E', hair: '#4A3020', iris: '#5A3A1E', lips: '#B5705F', hairStyle: 'short', cheekX: 65, jawX: 57.5, eyeX: 26.5, noseX: 13, mouthX: 25, noseY: 42, mouthY: 65, chinY: 108.5, eyeHeight: 6.5, browWidth: 6 },
];
