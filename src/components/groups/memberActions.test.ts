import { buildGroup, buildMember } from '../../../test/factories/groups';
import { USER_ID } from '../../../test/factories/users';
import type { GroupRead, MemberRead } from '../../api/generated/endpoints';
import { listMemberActions } from './memberActions';

const VIEWER_ROW: Partial<MemberRead> = {
  role: 'organizer',
  user: { id: USER_ID, displayName: 'Ada', avatarUrl: null },
};

test.each<[string, Partial<GroupRead>, Partial<MemberRead>, string[]]>([
  ['a member can manage nobody', { myRole: 'member' }, {}, []],
  ['an organizer can promote or remove a member', {}, {}, ['Make organizer', 'Remove from group']],
  [
    'an organizer can demote or remove another',
    {},
    { role: 'organizer' },
    ['Remove as organizer', 'Remove from group'],
  ],
  ['an organizer cannot manage the creator', {}, { role: 'organizer', isCreator: true }, []],
  ['one of several organizers can step down', {}, VIEWER_ROW, ['Step down']],
  ['the last organizer cannot step down', { isLastOrganizer: true }, VIEWER_ROW, []],
])('%s', (_, groupValues, memberValues, expectedLabels) => {
  const group = buildGroup({ myRole: 'organizer', ...groupValues });

  const actions = listMemberActions(group, buildMember(memberValues), USER_ID);

  expect(actions.map(({ label }) => label)).toEqual(expectedLabels);
});
