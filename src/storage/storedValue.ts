import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** The format of a value in device storage. */
export interface StoredFormat<Value> {
  /** Raise it, and add `migrate`, when `schema` no longer accepts what earlier releases stored. */
  version: number;
  schema: z.ZodType<Value>;
  /** Converts data of an earlier version to the current one. */
  migrate?: (data: unknown, storedVersion: number) => unknown;
}

export interface StoredValueDefinition<Value> extends StoredFormat<Value> {
  key: string;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

/** Returns null when `text` is absent, malformed or does not match the format. */
export function deserializeValue<Value>(
  format: StoredFormat<Value>,
  text: string | null | undefined,
): Value | null {
  if (!text) return null;
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return null;
    const { migrate } = format;
    return format.schema.parse(migrate && version < format.version ? migrate(data, version) : data);
  } catch {
    return null;
  }
}

export async function loadValue<Value>(
  definition: StoredValueDefinition<Value>,
): Promise<Value | null> {
  return deserializeValue(definition, await AsyncStorage.getItem(definition.key));
}

export function saveValue<Value>(
  definition: StoredValueDefinition<Value>,
  value: Value,
): Promise<void> {
  return AsyncStorage.setItem(definition.key, serializeValue(definition, value));
}
