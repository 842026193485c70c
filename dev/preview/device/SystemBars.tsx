import type { ReactElement } from 'react';

/** Draws a status bar and a home indicator, so that content outside the safe area is noticed. */
export function SystemBars(): ReactElement {
  return (
    <>
      <div className="status-bar" aria-hidden>
        <svg width="68" height="12" viewBox="0 0 68 12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
          <path d="M31 12 23 3.2a12 12 0 0 1 16 0z" />
          <rect x="44" y="0.5" width="21" height="11" rx="3" />
          <rect x="66" y="4" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="home-indicator" aria-hidden />
    </>
  );
}
