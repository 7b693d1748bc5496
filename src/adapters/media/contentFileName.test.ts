import { getContentFileName } from './contentFileName';

const JPEG = 'ffd8ffe000104a4649460001';
const HEIC = '000000186674797068656963';
const QUICKTIME = '000000146674797071742020';
const TIFF = '49492a000800000000000000';

test.each([
  ['IMG_0001.HEIC', JPEG, 'IMG_0001.JPG'],
  ['IMG_0001.DNG', HEIC, 'IMG_0001.HEIC'],
  ['trip.2024.mp4', QUICKTIME, 'trip.2024.MOV'],
  ['scan', JPEG, 'scan.JPG'],
])('renames %s after its content', (fileName, header, expected) => {
  expect(getContentFileName(fileName, header)).toBe(expected);
});

test.each([
  ['photo.jpeg', JPEG],
  ['IMG_0001.HEIC', HEIC],
  ['IMG_0001.DNG', TIFF],
  ['empty.jpg', ''],
])('keeps the name %s', (fileName, header) => {
  expect(getContentFileName(fileName, header)).toBe(fileName);
});
