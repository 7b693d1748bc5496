import { listPeople, type Person } from '@/database/faces/personQueries';
import { items, type Item } from '@/database/schema/items';

import { listPersonFileNames } from '../cli/indexFaces';
import { readPortraits } from './portraits';
import type { TestDevice } from './testDevice';

export async function backUpPortraits(device: TestDevice, names: string[]): Promise<void> {
  device.phone.renditionRenderer.isCopyingPreviews = true;
  for (const { name, bytes } of await readPortraits(names)) {
    device.phone.mediaLibrary.addAsset({ fileName: name, content: new Uint8Array(bytes) });
  }
  await device.runBackup();
}

/** Indexes on a charger. The models take real time, so the fake clock does not advance. */
export async function indexFaces({ phone, services }: TestDevice): Promise<void> {
  phone.power.setCharging(true);
  await services.feed.pull();
  await services.faceIndexer.indexAll();
}

/** Lets the devices exchange rows and run the merge pass, until each has seen the others' results. */
export async function syncFaces(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices, ...devices]) {
    await indexFaces(device);
    await device.services.faceSync.syncAll();
  }
}

export async function getPhoto({ context }: TestDevice, name: string): Promise<Item> {
  const item = (await context.database.select().from(items)).find((row) => row.name === `${name}.jpg`);
  if (!item) throw new Error(`No item has name=${name}.jpg`);
  return item;
}

async function listPhotoNames({ context }: TestDevice, personId: string): Promise<string[]> {
  return (await listPersonFileNames(context.database, personId)).map((name) => name.replace('.jpg', ''));
}

/** Returns the person in the photo `name`. */
export async function getPerson(device: TestDevice, name: string): Promise<Person> {
  for (const person of await listPeople(device.context.database)) {
    if ((await listPhotoNames(device, person.id)).includes(name)) return person;
  }
  throw new Error(`No person is in the photo with name=${name}`);
}

/** Returns a sorted line per person, such as "a0 a1" or "b0 (Mira)". */
export async function describePeople(device: TestDevice): Promise<string[]> {
  const people = await listPeople(device.context.database);
  const lines = people.map(async ({ id, label }) =>
    [...(await listPhotoNames(device, id)), ...(label ? [`(${label})`] : [])].join(' '),
  );
  return (await Promise.all(lines)).sort();
}
