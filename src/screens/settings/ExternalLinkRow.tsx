import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ComponentProps, ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { useToast } from '../../context/ToastContext';

interface ExternalLinkRowProps extends ComponentProps<typeof ListRow> {
  url: string;
  /** Shown when no installed app handles `url`. */
  failureMessage?: string;
}

export function ExternalLinkRow({
  url,
  failureMessage = `Visit ${url} in a browser.`,
  ...rowProps
}: ExternalLinkRowProps): ReactElement {
  const { showToast } = useToast();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      showToast({ variant: 'error', title: 'No app can open this', message: failureMessage }),
    );
  }

  return (
    <ListRow
      {...rowProps}
      trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
      onPress={openUrl}
    />
  );
}
