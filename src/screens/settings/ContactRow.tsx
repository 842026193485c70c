import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { useGetServerConfigQuery } from '../../api/generated/endpoints';
import { ListRow } from '../../components/common/ListRow';
import { ExternalLinkRow } from './ExternalLinkRow';

const ROW_PROPS = { icon: Mail, tone: 'neutral', title: 'Contact us' } as const;

export function ContactRow(): ReactElement {
  const { data: config, isError, refetch } = useGetServerConfigQuery();

  if (!config) {
    return (
      <ListRow
        {...ROW_PROPS}
        subtitle={isError ? "Couldn't load the address. Tap to try again." : 'Loading…'}
        onPress={isError ? refetch : undefined}
      />
    );
  }
  return (
    <ExternalLinkRow
      {...ROW_PROPS}
      subtitle={config.contactEmail}
      url={`mailto:${config.contactEmail}`}
      failureMessage={`Write to ${config.contactEmail} from your email.`}
    />
  );
}
