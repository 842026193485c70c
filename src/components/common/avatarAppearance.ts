import type { Tone } from '../../styles/theme';

const AVATAR_TONES: readonly Tone[] = ['contribution', 'report', 'event', 'points'];

/** Skips words that start with a digit, which would read as a rank on a leaderboard. */
export function getAvatarInitial(name: string): string {
  const words = name.trim().split(/\s+/);
  const [initial = '?'] = Array.from(words.find((word) => /^[^\d#&]/.test(word)) ?? name.trim());
  return initial.toUpperCase();
}

/** Returns the tone derived from `name`, or the next tone when that equals `excludedTone`. */
export function getAvatarTone(name: string, excludedTone?: Tone): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const offset = AVATAR_TONES[hash % AVATAR_TONES.length] === excludedTone ? 1 : 0;
  return AVATAR_TONES[(hash + offset) % AVATAR_TONES.length] ?? 'contribution';
}

/** Returns one tone per name, such that adjacent tones differ. */
export function listAvatarTones(names: readonly string[]): Tone[] {
  const tones: Tone[] = [];
  for (const name of names) tones.push(getAvatarTone(name, tones.at(-1)));
  return tones;
}
