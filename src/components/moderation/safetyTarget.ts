import type { TargetKind, UserSummary } from '../../api/generated/endpoints';

export type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

export interface SafetyTarget {
  kind: TargetKind;
  /** A photo's URL, or the id of any other kind. */
  reference: string;
  /** Omitted or null when the viewer cannot see who it is. */
  author?: NamedUser | null;
}

export function buildUserTarget(user: NamedUser): SafetyTarget {
  return { kind: 'user', reference: user.id, author: user };
}

export function formatFlagLabel({ kind }: SafetyTarget): string {
  return `Flag this ${kind === 'user' ? 'profile' : kind}`;
}
