import { formatAddress, formatCount } from '@/base/format';
import type { Firmware, Profile, SavedLayout } from '@/storage/schemas';

export interface ProfileContext {
  library: readonly Firmware[];
  missing: ReadonlySet<string>;
  layouts: readonly SavedLayout[];
  /** The identified chip of the attached board. */
  boardFamily?: string;
}

export interface ProfileStatus {
  /** What it flashes, in a line; null if that has been deleted. */
  summary: string | null;
  problem: { tone: 'bad' | 'warn'; text: string } | null;
}

export function profileStatus(profile: Profile, context: ProfileContext): ProfileStatus {
  const source = sourceOf(profile, context);
  if (!source) {
    const text = `Its ${profile.mode === 'quick' ? 'firmware' : 'layout'} was deleted.`;
    return { summary: null, problem: { tone: 'bad', text } };
  }
  return { summary: source.summary, problem: problemWith(profile, source.firmwareIds, context) };
}

function sourceOf(
  { mode, firmwareId, address, layoutId }: Profile,
  { library, layouts }: ProfileContext,
): { summary: string; firmwareIds: string[] } | undefined {
  if (mode === 'quick') {
    const firmware = library.find(({ id }) => id === firmwareId);
    const place = address === undefined ? '' : ` at ${formatAddress(address)}`;
    return firmware && { summary: firmware.name + place, firmwareIds: [firmware.id] };
  }
  const layout = layouts.find(({ id }) => id === layoutId);
  if (!layout) return undefined;
  const firmwareIds = layout.entries
    .filter((entry) => entry.enabled)
    .map((entry) => entry.firmwareId);
  return { summary: `${layout.name}, ${formatCount(firmwareIds.length, 'file')}`, firmwareIds };
}

function problemWith(
  { chipFamily }: Profile,
  firmwareIds: readonly string[],
  { library, missing, boardFamily }: ProfileContext,
): ProfileStatus['problem'] {
  const files = firmwareIds.flatMap((id) => library.find((item) => item.id === id) ?? []);
  if (firmwareIds.length === 0) return { tone: 'bad', text: 'Its layout has nothing to flash.' };
  if (files.length < firmwareIds.length) return { tone: 'bad', text: 'One of its files is gone.' };

  const lost = files.find(({ id }) => missing.has(id));
  if (lost) return { tone: 'bad', text: `Missing file: ${lost.name}` };

  const family = chipFamily ?? files.find((file) => file.chipFamily)?.chipFamily;
  const stranger = files.find((file) => file.chipFamily && file.chipFamily !== family);
  if (stranger) {
    return { tone: 'warn', text: `${stranger.name} is for ${stranger.chipFamily}, not ${family}.` };
  }
  if (family && boardFamily && family !== boardFamily) {
    return { tone: 'warn', text: `Made for ${family}, but the board is an ${boardFamily}.` };
  }
  return null;
}
