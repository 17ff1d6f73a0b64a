import { createStore, type StoreApi } from 'zustand/vanilla';

import { KEEP_OPTIONS, type FlashOptions } from '@/firmware/flashOptions';
import { layoutContent } from '@/storage/layouts';
import type { SavedLayout } from '@/storage/schemas';

/** How a job is run, as opposed to what it writes. */
export interface RunSettings {
  /** Left out, the default from Settings applies. */
  baud?: number;
  eraseAll: boolean;
  /** The family that the applied profile or bundle was made for. */
  chipFamily?: string;
}

export interface QuickDraft extends RunSettings {
  firmwareId?: string;
  /** As typed. Left out, the address is automatic. */
  addressText?: string;
}

export interface DraftEntry {
  id: string;
  offset: number;
  firmwareId: string;
  enabled: boolean;
}

export interface StudioDraft extends RunSettings {
  /** The saved layout that this draft was opened from. */
  layoutId?: string;
  options: FlashOptions;
  entries: readonly DraftEntry[];
}

/** What the Flash tab is filled with. It lives as long as the app does. */
export interface Drafts {
  view: 'quick' | 'studio';
  /** The device that the user chose, if there was a choice. */
  usbId?: string;
  quick: QuickDraft;
  studio: StudioDraft;
}

export const EMPTY_QUICK: QuickDraft = { eraseAll: false };
export const EMPTY_STUDIO: StudioDraft = { eraseAll: false, options: KEEP_OPTIONS, entries: [] };

export function createDrafts(): StoreApi<Drafts> {
  return createStore<Drafts>(() => ({ view: 'quick', quick: EMPTY_QUICK, studio: EMPTY_STUDIO }));
}

export function draftOfLayout(
  layout: SavedLayout,
): Pick<StudioDraft, 'layoutId' | 'options' | 'entries'> {
  const { id, flashMode, flashFreq, flashSize, entries } = layout;
  return { layoutId: id, options: { flashMode, flashFreq, flashSize }, entries };
}

export function hasUnsavedChanges(draft: StudioDraft, layouts: readonly SavedLayout[]): boolean {
  const saved = layouts.find(({ id }) => id === draft.layoutId);
  return saved
    ? layoutContent(saved) !== layoutContent({ ...draft.options, entries: [...draft.entries] })
    : draft.entries.length > 0;
}

/** Deleting a firmware removes its entries from the draft, as it does from saved layouts. */
export function dropDeletedEntries(
  drafts: StoreApi<Drafts>,
  library: readonly { id: string }[],
): void {
  const { studio } = drafts.getState();
  const entries = studio.entries.filter(({ firmwareId }) =>
    library.some(({ id }) => id === firmwareId),
  );
  if (entries.length < studio.entries.length) drafts.setState({ studio: { ...studio, entries } });
}
