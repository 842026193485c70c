import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Platform } from '../platform/types';

const PlatformContext = createContext<Platform | null>(null);

interface PlatformProviderProps {
  platform: Platform;
  children: ReactNode;
}

export function PlatformProvider({ platform, children }: PlatformProviderProps): ReactElement {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform must be called inside a PlatformProvider');
  }
  return platform;
}
