/** The header and each chunk of the track have their own keys, so a write never grows with the walk. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKey, readAccountSection } from '../storage/accountStorage';
import { deserializeValue, serializeValue } from '../storage/storedValue';
import { recordingHeaderSchema, type Recording } from './recording';
import { restoreTrack, trackChunkSchema } from './track';

const HEADER_NAME = 'header';
const HEADER_FORMAT = { version: 1, schema: recordingHeaderSchema };
const CHUNK_FORMAT = { version: 1, schema: trackChunkSchema };

function getChunkName(recordingId: string, chunkIndex: number): string {
  return `${recordingId}/${chunkIndex}`;
}

export async function readRecording(userId: string): Promise<Recording | null> {
  const texts = await readAccountSection(userId, 'recording');
  const header = deserializeValue(HEADER_FORMAT, texts[HEADER_NAME]);
  if (!header) return null;

  const chunkIndexes = Object.keys(texts)
    .filter((name) => name.startsWith(`${header.id}/`))
    .map((name) => Number(name.split('/')[1]));
  const chunks = Array.from(
    { length: Math.max(-1, ...chunkIndexes) + 1 },
    (_, index) => deserializeValue(CHUNK_FORMAT, texts[getChunkName(header.id, index)]) ?? [],
  );
  return {
    header: header.status === 'recording' ? { ...header, status: 'interrupted' } : header,
    track: restoreTrack(chunks),
  };
}

/** Writes the header and the last chunk. Earlier chunks never change. */
export function writeRecording(userId: string, { header, track }: Recording): Promise<void> {
  const texts: Record<string, string> = { [HEADER_NAME]: serializeValue(HEADER_FORMAT, header) };
  const lastChunk = track.chunks.at(-1);
  if (lastChunk) {
    const chunkName = getChunkName(header.id, track.chunks.length - 1);
    texts[chunkName] = serializeValue(CHUNK_FORMAT, lastChunk);
  }
  return AsyncStorage.multiSet(
    Object.entries(texts).map(([name, text]) => [getAccountKey(userId, 'recording', name), text]),
  );
}

export function deleteRecording(userId: string, { header, track }: Recording): Promise<void> {
  const names = [HEADER_NAME, ...track.chunks.map((_, index) => getChunkName(header.id, index))];
  return AsyncStorage.multiRemove(names.map((name) => getAccountKey(userId, 'recording', name)));
}
