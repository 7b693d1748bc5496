import { mapValues } from 'es-toolkit';
import ICAL from 'ical.js';

import { AppError } from '@/lib/errors/appError';

export interface VcardProperty {
  /** In lower case, like the parameter names. */
  name: string;
  parameters: Record<string, string | string[] | undefined>;
  /** The fields of a structured value, or else the one value. */
  fields: string[];
}

const STRUCTURED_NAMES = ['n', 'adr', 'org', 'x-android-custom'];

/** With no value types, ical.js splits and joins lines, and leaves escapes alone: its own handling misses `\;`. */
const DESIGN: typeof ICAL.design.vcard = {
  value: {},
  param: ICAL.design.vcard.param as unknown,
  property: {},
  propertyGroups: true,
};

function unescapeText(text: string): string {
  return text.replace(/\\([\\,;:n])/gi, (_, character: string) => (/n/i.test(character) ? '\n' : character));
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function splitFields(value: string): string[] {
  return `${value};`.match(/(?:\\.|[^;])*;/g)?.map((field) => field.slice(0, -1)) ?? [];
}

function decodeQuotedPrintable(text: string, charset: string): string {
  const decoder = new TextDecoder(charset);
  return text
    .replace(/(?:=[0-9a-f]{2})+/gi, (run) => decoder.decode(Buffer.from(run.replaceAll('=', ''), 'hex')))
    .replace(/\r\n?/g, '\n');
}

/** vCard 2.1 leaves out the names of the `TYPE` and `ENCODING` parameters. */
function nameBareParameters(line: string): string {
  return line.replace(/^(?:"[^"]*"|[^:"])*/, (head) =>
    head.replace(/"[^"]*"|;([^;="]+)(?=;|$)/g, (match, value: string | undefined) => {
      if (value === undefined) return match;
      return `;${/^(quoted-printable|base64)$/i.test(value) ? 'ENCODING' : 'TYPE'}=${value}`;
    }),
  );
}

function parseProperty(line: string): VcardProperty {
  const [name, parameters, , value = ''] = ICAL.parse.property(nameBareParameters(line), DESIGN) as [
    string,
    VcardProperty['parameters'],
    string,
    string?,
  ];
  const fields = STRUCTURED_NAMES.includes(name) ? splitFields(value) : [value];
  const isQuotedPrintable = /^quoted-printable$/i.test(String(parameters.encoding));
  const charset = String(parameters.charset ?? 'utf-8');
  return {
    name,
    parameters,
    fields: fields
      .map(unescapeText)
      .map((field) => (isQuotedPrintable ? decodeQuotedPrintable(field, charset) : field)),
  };
}

function unfoldLines(card: string): string[] {
  const lines: string[] = [];
  let isQuotedPrintable = false;
  for (const line of card.split('\n')) {
    const lastIndex = lines.length - 1;
    if (isQuotedPrintable && lines[lastIndex]?.endsWith('=') && !/^END:VCARD/i.test(line)) {
      lines[lastIndex] = lines[lastIndex].slice(0, -1) + line;
    } else if (/^[ \t]/.test(line)) {
      lines[lastIndex] += line.slice(1);
    } else if (line !== '') {
      lines.push(line);
      isQuotedPrintable = /^[^:]*quoted-printable/i.test(line);
    }
  }
  return lines;
}

/** `card` is one block from `splitBlocks`. */
export function parseProperties(card: string): VcardProperty[] {
  const lines = unfoldLines(card);
  if (lines.at(-1) !== 'END:VCARD') throw new AppError('malformed_record', 'The vCard has no END:VCARD line');
  return lines.slice(1, -1).map((line, lineIndex) => {
    try {
      return parseProperty(line);
    } catch {
      // The library's error quotes the line, which is the user's content.
      throw new AppError(
        'malformed_record',
        `Property ${lineIndex + 1} of the vCard is not NAME:VALUE in a known charset`,
      );
    }
  });
}

export function formatProperty({ name, parameters, fields }: VcardProperty): string {
  // The library escapes a line feed in a parameter, but not a carriage return.
  const safeParameters = mapValues(parameters, (value) =>
    typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value,
  );
  const jcard = [name, safeParameters, 'unknown', fields.map(escapeText).join(';')];
  // The library folds one character at a time, which is too slow for an image.
  if (name === 'photo') return ICAL.stringify.property(jcard, DESIGN, true).replace(/.{74}(?=.)/g, '$&\r\n ');
  // It writes names in capitals, and importers that compare case expect Apple's spelling of these two.
  return ICAL.stringify
    .property(jcard, DESIGN, false)
    .replace(/^ITEM/, 'item')
    .replace(/^(item\d+)\.X-ABLABEL/, '$1.X-ABLabel');
}
