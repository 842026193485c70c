import { uuid } from 'expo-modules-core';

/** Returns a random UUID. Hermes has no `crypto.randomUUID`. */
export function generateId(): string {
  return uuid.v4();
}
