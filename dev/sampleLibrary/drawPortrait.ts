import { range } from 'es-toolkit';

import type { SamplePerson } from './samplePeople';

const SHADOW = '#4A1E10';

/** Each use of a blur costs time in proportion to its region, so a region covers only the shapes that use it. */
const BLURS = {
  crease: { radius: 1, x: -18, y: 0, width: 48, height: 52 },
  contour: { radius: 3, x: -30, y: -26, width: 84, height: 104 },
  hairShine: { radius: 3, x: -58, y: -114, width: 112, height: 40 },
  beard: { radius: 3, x: -82, y: -10, width: 164, height: 136 },
  cheek: { radius: 8, x: 2, y: -3, width: 84, height: 74 },
  neck: { radius: 8, x: -56, y: 52, width: 112, height: 104 },
};

/** Blurs for the shading, and the light that falls from the upper left. */
export const PORTRAIT_DEFINITIONS = `<defs>
  ${Object.entries(BLURS)
    .map(
      ([id, { radius, x, y, width, height }]) =>
        `<filter id="${id}" filterUnits="userSpaceOnUse" x="${x}" y="${y}" width="${width}" height="${height}"><feGaussianBlur stdDeviation="${radius}"/></filter>`,
    )
    .join('')}
  <radialGradient id="light" cx="0.42" cy="0.4" r="0.68">
    <stop stop-color="#FFF" stop-opacity="0.16"/><stop offset="0.6" stop-color="${SHADOW}" stop-opacity="0.02"/>
    <stop offset="1" stop-color="${SHADOW}" stop-opacity="0.34"/>
  </radialGradient>
</defs>`;

function drawMirrored(rightSide: string): string {
  return `${rightSide}<g transform="scale(-1 1)">${rightSide}</g>`;
}

function drawShaded(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#light)"/>`;
}

function drawLine(
  path: string,
  color: string,
  width: number,
  opacity = 1,
  blur?: keyof typeof BLURS,
): string {
  const filter = blur ? `filter="url(#${blur})"` : '';
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}" ${filter}/>`;
}

function drawCurls({ hair }: SamplePerson, distance: number, radius: number, endAngle: number): string {
  return range(-8, 9)
    .map((step) => (step * endAngle) / 8)
    .map(
      (angle) =>
        `<circle cx="${distance * Math.sin(angle)}" cy="${-10 - distance * Math.cos(angle)}" r="${radius}" fill="${hair}"/>`,
    )
    .join('');
}

function drawBackHair(person: SamplePerson): string {
  const { hair, hairStyle, cheekX } = person;
  if (hairStyle === 'curly') return drawCurls(person, 88, 30, 2.3);
  if (hairStyle === 'short') return '';
  const x = cheekX + 22;
  const y = hairStyle === 'long' ? 190 : 104;
  return drawShaded(
    `M0 -120C${x} -120 ${x} -40 ${x} 20S${x + 16} ${y} ${x - 30} ${y}H${30 - x}C${-x - 16} ${y} ${-x} 80 ${-x} 20S${-x} -120 0 -120Z`,
    hair,
  );
}

function drawFrontHair(person: SamplePerson): string {
  const { hair, hairStyle } = person;
  const x = person.cheekX + 4;
  if (hairStyle === 'curly') return drawCurls(person, 80, 19, 1.5);
  const hairline =
    hairStyle === 'short'
      ? `L${x - 6} -4Q${x - 8} -40 ${x - 22} -62Q0 -52 ${24 - x} -68Q${8 - x} -42 ${6 - x} -4Z`
      : `L${x} 44Q${x - 2} -40 -16 -74Q${6 - x} -44 ${-x} 44Z`;
  return `<path d="M${-x} 0C${-x - 14} -80 -52 -118 4 -117C60 -116 ${x + 12} -74 ${x} 0${hairline}" fill="${hair}"/>
    ${drawLine('M-44 -88Q-4 -110 40 -92', '#FFF', 9, 0.16, 'hairShine')}`;
}

function drawEye({ eyeX, eyeHeight, iris, hair, browWidth, hasGlasses }: SamplePerson): string {
  const lid = `M-14 2C-8 ${-eyeHeight} 8 ${-eyeHeight - 1} 15 1`;
  const outline = `${lid}C8 ${eyeHeight * 0.8} -7 ${eyeHeight * 0.8} -14 2Z`;
  const clipId = `eye${eyeHeight}`;
  return `<g transform="translate(${eyeX} 0)">
    <ellipse cy="-4" rx="20" ry="12" fill="${SHADOW}" opacity="0.17" filter="url(#contour)"/>
    <clipPath id="${clipId}"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="#F3EAE2"/>
    <g clip-path="url(#${clipId})"><circle r="7.2" fill="${iris}"/><circle r="3.4" fill="#120C0A"/></g>
    <circle cx="-2" cy="-2" r="1.4" fill="#FFF"/>
    ${drawLine(lid, '#2A1810', 2.2)}
    ${drawLine(`M-12 ${eyeHeight + 3}Q2 ${eyeHeight + 8} 15 ${eyeHeight}`, SHADOW, 2, 0.16, 'crease')}
    ${drawLine('M-15 -18Q4 -26 20 -16', hair, browWidth, 0.9)}
    ${hasGlasses ? drawLine(`M${-eyeX} -4H-21Q-22 -14 0 -14T23 -4Q23 17 0 17T-21 -4M23 -6H42`, '#3B302A', 2.6) : ''}
  </g>`;
}

function drawNoseAndCheek({ noseX: x, noseY: y, mouthX, mouthY }: SamplePerson): string {
  return `<ellipse cx="44" cy="34" rx="18" ry="13" fill="#D9544A" opacity="0.2" filter="url(#cheek)"/>
    ${drawLine(`M11 -2Q8 ${y / 2} ${x - 2} ${y - 8}`, SHADOW, 4, 0.2, 'contour')}
    ${drawLine(`M${x - 2} ${y - 10}Q${x + 4} ${y} ${x - 5} ${y + 1}Q4 ${y + 5} 0 ${y + 5}`, SHADOW, 2, 0.4, 'crease')}
    <ellipse cx="${x / 2}" cy="${y}" rx="3.8" ry="1.9" fill="${SHADOW}" opacity="0.7" filter="url(#crease)"/>
    ${drawLine(`M${x + 5} ${y - 3}Q${mouthX + 5} ${y + 8} ${mouthX + 6} ${mouthY}`, SHADOW, 3, 0.2, 'contour')}`;
}

function drawMouth({ mouthX: x, mouthY, lips }: SamplePerson, opening: number): string {
  return `<g transform="translate(0 ${mouthY})">
    <path d="M${-x} -4Q-12 -4 -5 -6L0 -4.5L5 -6Q12 -4 ${x} -4C${x - 10} ${15 + opening} ${10 - x} ${15 + opening} ${-x} -4Z" fill="${lips}"/>
    <path d="M${1 - x} -3.5Q0 4 ${x - 1} -3.5Q0 ${5 + 2 * opening} ${1 - x} -3.5Z" fill="#FBF5EE" stroke="#6B2B26" stroke-width="1"/>
  </g>`;
}

/** Returns SVG for a head and shoulders around the origin. The mouth is closed when `opening` is 0. */
export function drawPortrait(person: SamplePerson, shirtColor: string, opening: number): string {
  const { skin, hair, cheekX: x, jawX, chinY, mouthX, mouthY, hasBeard } = person;
  const jaw = `C${x} 40 ${jawX + 9} ${chinY - 44} ${jawX} ${chinY - 31}Q26 ${chinY} 0 ${chinY}T${-jawX} ${chinY - 31}C${-jawX - 9} ${chinY - 44} ${-x} 40 ${-x} 0`;
  const beard = `M${x} 0${jaw}Q${-x + 10} 56 ${-mouthX - 4} ${mouthY - 8}Q0 ${mouthY - 28} ${mouthX + 4} ${mouthY - 8}Q${x - 10} 56 ${x} 0Z`;
  return [
    drawBackHair(person),
    drawShaded(
      'M-38 128Q-60 146 -118 160C-170 176 -176 260 -180 600H180C176 260 170 176 118 160Q60 146 38 128Z',
      shirtColor,
    ),
    `<path d="M-36 60V128L-46 136Q0 196 46 136L36 128V60Z" fill="${skin}"/>`,
    `<ellipse cy="${chinY - 4}" rx="32" ry="20" fill="${SHADOW}" opacity="0.4" filter="url(#neck)"/>`,
    person.hairStyle === 'short'
      ? drawMirrored(drawShaded(`M${x - 4} -4C${x + 18} -20 ${x + 14} 36 ${x - 6} 38Z`, skin))
      : '',
    drawShaded(`M${-x} 0C${-x - 4} -130 ${x + 4} -130 ${x} 0${jaw}Z`, skin),
    hasBeard ? `<path d="${beard}" fill="${hair}" opacity="0.78" filter="url(#beard)"/>` : '',
    drawMirrored(drawNoseAndCheek(person) + drawEye(person)),
    drawLine(`M0 2V${person.noseY - 10}`, '#FFF', 6, 0.22, 'contour'),
    drawMouth(person, opening),
    drawFrontHair(person),
  ].join('');
}
