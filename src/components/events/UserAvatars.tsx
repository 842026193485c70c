import type { ReactElement } from 'react';

import type { UserSummary } from '../../api/generated/endpoints';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { Avatar } from '../common/Avatar';
import { AvatarStack } from '../common/AvatarStack';

export function UserAvatar({ user }: { user: UserSummary }): ReactElement {
  const resolveMediaUrl = useMediaUrlResolver();
  return <Avatar name={user.displayName} imageUrl={resolveMediaUrl(user.avatarUrl)} />;
}

export function UserAvatarStack({
  users,
  size,
}: {
  users: UserSummary[];
  size?: number;
}): ReactElement {
  const resolveMediaUrl = useMediaUrlResolver();
  const people = users.map((user) => ({
    name: user.displayName,
    imageUrl: resolveMediaUrl(user.avatarUrl),
  }));
  return <AvatarStack people={people} size={size} />;
}
