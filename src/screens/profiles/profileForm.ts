import { formatAddress } from '@/base/format';
import { parseAddress } from '@/firmware/address';
import type { Profile, ProfileInput } from '@/storage/schemas';

export interface ProfileForm extends Omit<ProfileInput, 'address'> {
  /** As typed. Empty means automatic. */
  addressText: string;
}

export type FormErrors = Partial<Record<'name' | 'source' | 'address', string>>;

export function startForm(
  { address, ...given }: Partial<Profile>,
  defaultBaud: number,
): ProfileForm {
  return {
    ...given,
    name: given.name ?? '',
    mode: given.mode ?? 'quick',
    addressText: address === undefined ? '' : formatAddress(address),
    baud: given.baud ?? defaultBaud,
    eraseAll: given.eraseAll ?? false,
  };
}

/** Gives the profile to save, or else what is wrong with each field. */
export function readForm(
  { addressText, ...form }: ProfileForm,
  hasSource: boolean,
): { profile?: ProfileInput; errors: FormErrors } {
  const errors: FormErrors = {};
  const profile: ProfileInput = { ...form, name: form.name.trim() };
  if (profile.name === '') errors.name = 'Enter a name.';
  if (!hasSource)
    errors.source = form.mode === 'quick' ? 'Choose the firmware.' : 'Choose a layout.';
  if (form.mode === 'quick' && addressText.trim() !== '') {
    const parsed = parseAddress(addressText);
    if ('problem' in parsed) errors.address = parsed.problem;
    else profile.address = parsed.address;
  }
  return Object.keys(errors).length > 0 ? { errors } : { profile, errors };
}
