import type { TagEvent } from 'react-native-nfc-manager';

import { crashReporter } from '../crashReporter';
import { loadNfc } from '../lazyModules';
import type { StartNfcSession } from './session';

const ISO_15693_TECH_TYPE = 'android.nfc.tech.NfcV';

/** Android reports an ISO 15693 UID in the opposite byte order to iOS. */
function getTagId({ id, techTypes }: TagEvent): string | undefined {
  return techTypes?.includes(ISO_15693_TECH_TYPE) ? id?.match(/../g)?.reverse().join('') : id;
}

export const startAndroidSession: StartNfcSession = ({ onTag, onError }) => {
  const { default: manager, NfcAdapter, NfcEvents } = loadNfc();
  manager.setEventListener(NfcEvents.DiscoverTag, (tag) => {
    const tagId = getTagId(tag);
    if (tagId) onTag(tagId);
  });
  manager
    .registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_B |
        NfcAdapter.FLAG_READER_NFC_F |
        NfcAdapter.FLAG_READER_NFC_V,
    })
    .catch(onError);

  return () => {
    manager.setEventListener(NfcEvents.DiscoverTag, null);
    manager.unregisterTagEvent().catch(crashReporter.recordError);
  };
};
