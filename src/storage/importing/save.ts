import type { JobFile } from '@/firmware/bundle/jobFile';
import { layoutContent } from '@/storage/layouts';
import type { Firmware, LayoutInput, NewFirmware, Profile, ProfileInput } from '@/storage/schemas';
import type { NewBundle, SavedBundle, Storage } from '@/storage/storage';

import type { LoadedFile } from './loadFile';
import { isEnabled, type Review } from './review';

/** If the Library lost the file of an item with these bytes, puts it back in place of adding a twin. */
export async function mendMissing(
  file: LoadedFile,
  { library }: Storage,
): Promise<Firmware | undefined> {
  const missing = library.missing.getState();
  const lost = library.store.getState().find(({ id, md5 }) => md5 === file.md5 && missing.has(id));
  return lost && library.replaceFile(lost.id, file);
}

/** Saves a complete review, all or nothing, reusing whatever an earlier import has left. */
export async function saveReview(review: Review, storage: Storage): Promise<SavedBundle> {
  const { job } = review;
  const byMd5 = new Map<string, NewBundle['files'][number]>();
  for (const [index, { file }] of review.parts.entries()) {
    if (!file || byMd5.has(file.md5)) continue;
    const { name = file.name, backup } = job?.entries[index] ?? {};
    byMd5.set(
      file.md5,
      'id' in file ? { existingId: file.id } : await reuseOr({ ...file, name, backup }, storage),
    );
  }
  const files = [...byMd5.values()];
  const md5s = [...byMd5.keys()];

  const layoutWith = (ids: readonly string[]): LayoutInput => ({
    ...review.options,
    name: job?.name ?? review.name,
    entries: review.parts.map(({ offset, file }, index) => ({
      offset,
      firmwareId: ids[md5s.indexOf(file?.md5 ?? '')],
      enabled: isEnabled(review, index),
    })),
  });
  const profileWith = (
    given: NonNullable<JobFile['profile']>,
    firmwareId: string,
    layoutId?: string,
  ): ProfileInput => ({
    ...given,
    eraseAll: review.eraseAll,
    ...(given.mode === 'quick' ? { firmwareId } : { layoutId }),
  });

  const knownIds = files.map((file) => ('existingId' in file ? file.existingId : ''));
  const [layouts, profiles] = [storage.layouts.store.getState(), storage.profiles.store.getState()];
  const given = job?.profile;
  const needsLayout = given?.mode !== 'quick';
  const layout = needsLayout
    ? earlierCopy(layoutWith(knownIds), layouts, layoutContent)
    : undefined;
  const profile =
    given &&
    earlierCopy(profileWith(given, knownIds[0], layout?.id ?? ''), profiles, profileContent);

  const bundle: NewBundle = { files };
  if (needsLayout && !layout) bundle.layout = (ids) => withFreeName(layoutWith(ids), layouts);
  if (given && !profile) {
    bundle.profile = ({ firmwareIds, layoutId = layout?.id }) =>
      withFreeName(profileWith(given, firmwareIds[0], layoutId), profiles);
  }
  const saved = await storage.addBundle(bundle);
  return { ...saved, layout: saved.layout ?? layout, profile: saved.profile ?? profile };
}

async function reuseOr(
  file: LoadedFile & Pick<NewFirmware, 'backup'>,
  storage: Storage,
): Promise<NewBundle['files'][number]> {
  const existing = storage.library.findDuplicate(file.md5) ?? (await mendMissing(file, storage));
  return existing ? { existingId: existing.id } : file;
}

function profileContent(profile: ProfileInput | Profile): string {
  const { chipFamily, mode, firmwareId, address, layoutId, baud, eraseAll } = profile;
  return JSON.stringify([chipFamily, mode, firmwareId, address, layoutId, baud, eraseAll]);
}

function earlierCopy<Item extends { name: string }, Saved extends Item>(
  item: Item,
  saved: readonly Saved[],
  contentOf: (item: Item) => string,
): Saved | undefined {
  const isNamedAlike = ({ name }: Saved): boolean =>
    name === item.name || name.replace(/ \(\d+\)$/, '') === item.name;
  return saved.find((other) => isNamedAlike(other) && contentOf(other) === contentOf(item));
}

function withFreeName<Item extends { name: string }>(
  item: Item,
  saved: readonly { name: string }[],
): Item {
  const taken = new Set(saved.map(({ name }) => name));
  let { name } = item;
  for (let number = 2; taken.has(name); number++) name = `${item.name} (${number})`;
  return { ...item, name };
}
