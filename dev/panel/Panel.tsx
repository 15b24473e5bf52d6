import { useState, type ReactElement } from 'react';

import { CodeSection } from './CodeSection';
import { LateShiftSection } from './LateShiftSection';
import { LoginSection } from './LoginSection';
import { NetworkSection } from './NetworkSection';
import { PermissionSection } from './PermissionSection';
import { PositionSection } from './PositionSection';
import { PushSection } from './PushSection';
import { SignalSection } from './SignalSection';

/** As in panel.css. In a narrower window the open panel takes space from the app. */
const SIDE_BY_SIDE_QUERY = '(min-width: 820px)';

export function Panel(): ReactElement {
  const [isOpen, setIsOpen] = useState(() => window.matchMedia(SIDE_BY_SIDE_QUERY).matches);
  return (
    <>
      <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev panel
      </button>
      {isOpen && (
        <div className="sections">
          <LoginSection />
          <CodeSection />
          <NetworkSection />
          <SignalSection />
          <PositionSection />
          <PermissionSection />
          <LateShiftSection />
          <PushSection />
        </div>
      )}
    </>
  );
}
